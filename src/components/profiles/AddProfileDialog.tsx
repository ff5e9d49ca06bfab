import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { createId } from '../../models/schema/id';
import { createProfile } from '../../models/schema/profile';
import { AppDialog } from '../common/AppDialog';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';

export function AddProfileDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const navigation = useNavigation();
  const { clock, connection } = useServices();

  function openScreen(name: 'Templates' | 'Import'): void {
    onDismiss();
    navigation.navigate(name);
  }

  function openBlankProfile(): void {
    onDismiss();
    const { framing } = connection.getState();
    const draft = createProfile({ id: createId(), createdAt: clock.getEpochMs(), framing });
    navigation.navigate('ProfileEditor', { draft });
  }

  return (
    <AppDialog title="Add a profile" onDismiss={onDismiss}>
      <RowGroup>
        <LinkRow
          icon="meter-electric-outline"
          title="From a template"
          details={['Meters, drives, sensors and more']}
          onPress={() => openScreen('Templates')}
        />
        <LinkRow
          icon="file-import-outline"
          title="From a file"
          details={['A register map or a shared profile']}
          onPress={() => openScreen('Import')}
        />
        <LinkRow
          icon="pencil-outline"
          title="Blank profile"
          details={['Enter the registers yourself']}
          onPress={openBlankProfile}
        />
      </RowGroup>
    </AppDialog>
  );
}
