import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { layout } from '../../constants/layout';
import { useIsListening } from '../../hooks/useIsListening';
import {
  listGroups,
  type RegisterFilter,
  type RegisterSubset,
} from '../../models/monitor/registerSections';
import type { Profile } from '../../models/schema/profile';
import { Select } from '../form/Select';
import { ToggleChip } from '../form/ToggleChip';

const SUBSET_CHIPS: { subset: RegisterSubset; label: string }[] = [
  { subset: 'requested', label: 'Read by master' },
  { subset: 'starred', label: 'Starred' },
  { subset: 'alarm', label: 'Alarm' },
  { subset: 'failing', label: 'Failing' },
];

interface Props {
  profile: Profile;
  filter: RegisterFilter;
  onChange: (filter: RegisterFilter) => void;
}

export function FilterChips({ profile, filter, onChange }: Props): ReactElement {
  const groups = useMemo(() => listGroups(profile), [profile]);
  const isListening = useIsListening(profile.id);
  const chips = SUBSET_CHIPS.filter(({ subset }) => subset !== 'requested' || isListening);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {groups.length > 0 && (
        <Select
          label="Group"
          value={filter.group}
          options={[
            { value: null, label: 'All groups' },
            ...groups.map((group) => ({ value: group, label: group })),
          ]}
          onChange={(group) => onChange({ ...filter, group })}
        />
      )}
      {chips.map(({ subset, label }) => (
        <ToggleChip
          key={subset}
          label={label}
          value={filter.subset === subset}
          onChange={(isOn) => onChange({ ...filter, subset: isOn ? subset : null })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: layout.gutter, paddingVertical: 6 },
});
