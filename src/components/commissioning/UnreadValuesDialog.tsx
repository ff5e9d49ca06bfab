import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import type { Snapshot } from '../../models/schema/snapshot';
import { describeAddress } from '../../models/text/address';
import { formatCount } from '../../models/text/countText';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';

interface Props {
  snapshot: Snapshot;
  onDismiss: () => void;
}

/** Names the registers that a snapshot has no value for, by cause. */
export function UnreadValuesDialog({ snapshot, onDismiss }: Props): ReactElement {
  const { addressNotation } = useSettings();
  const unreadValues = snapshot.values.filter(({ value }) => value === null);
  const notes = [...new Set(unreadValues.map(({ note }) => note))];
  return (
    <AppDialog
      title={`${formatCount(unreadValues.length, 'value')} not read`}
      dismissLabel="Close"
      onDismiss={onDismiss}
    >
      {notes.map((note) => (
        <View key={note}>
          <AppText variant="strong">{note || 'Not read'}</AppText>
          <AppText color="textSecondary">
            {unreadValues
              .filter((saved) => saved.note === note)
              .map((saved) => saved.label || describeAddress(saved, addressNotation))
              .join(', ')}
          </AppText>
        </View>
      ))}
    </AppDialog>
  );
}
