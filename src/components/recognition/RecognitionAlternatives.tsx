import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useConnection } from '../../hooks/useConnection';
import { useStore } from '../../hooks/useStore';
import { getSlaveLocation } from '../../models/connection/connectionState';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';

/** Links to the other sources of a profile, for a slave that was not recognised. */
export function RecognitionAlternatives({ slaveId }: { slaveId: number }): ReactElement {
  const navigation = useNavigation();
  const { archive } = useStore(useServices().deviceLibrary);
  const location = getSlaveLocation(useConnection(), slaveId);
  return (
    <RowGroup>
      <LinkRow
        icon="magnify"
        title="Search by maker or model"
        details={[
          archive ? 'In the templates and the library' : 'Or add the library of 1,500 devices',
        ]}
        onPress={() => navigation.navigate('Templates', { location })}
      />
      <LinkRow
        icon="file-import-outline"
        title="Import a file"
        details={['Its register map or a shared profile']}
        onPress={() => navigation.navigate('Import', { location })}
      />
      <LinkRow
        icon="table-search"
        title="Scan registers"
        details={['Find its values without a map']}
        onPress={() => navigation.navigate('ScanRegisters', { slaveId })}
      />
    </RowGroup>
  );
}
