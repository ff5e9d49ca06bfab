import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { RowGroup } from '../form/RowGroup';
import { TextRow } from '../form/TextRow';

export function ReportFields({ profileId }: { profileId: string }): ReactElement {
  const { reportForm } = useServices();
  const form = useStore(reportForm);
  return (
    <RowGroup>
      <TextRow
        label="Site"
        placeholder="Optional"
        autoCapitalize="sentences"
        value={form.site}
        onChangeText={(site) => reportForm.updateState({ site })}
      />
      <TextRow
        label="Technician"
        placeholder="Optional"
        autoCapitalize="words"
        value={form.technician}
        onChangeText={(technician) => reportForm.updateState({ technician })}
      />
      <TextRow
        label="Notes"
        placeholder="Optional"
        autoCapitalize="sentences"
        autoCorrect
        multiline
        value={form.notesByProfileId[profileId] ?? ''}
        onChangeText={(notes) =>
          reportForm.updateState({
            notesByProfileId: { ...form.notesByProfileId, [profileId]: notes },
          })
        }
        style={styles.notes}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notes: {
    width: '100%',
    minHeight: 88,
    maxHeight: 160,
    marginBottom: 10,
    textAlignVertical: 'top',
  },
});
