import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { groupByKey } from '../../models/lists/itemLists';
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
  const valuesByNote = groupByKey(unreadValues, ({ note }) => note);
  return (
    <AppDialog
      title={`${formatCount(unreadValues.length, 'value')} not read`}
      dismissLabel="Close"
      onDismiss={onDismiss}
    >
      {Array.from(valuesByNote, ([note, values]) => (
        <View key={note}>
          <AppText variant="strong">{note || 'Not read'}</AppText>
          <AppText color="textSecondary">
            {values
              .map((saved) => saved.label || describeAddress(saved, addressNotation))
              .join(', ')}
          </AppText>
        </View>
      ))}
    </AppDialog>
  );
}
