import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { LogFilter } from '../../models/terminal/logFilter';
import { AppIconButton } from '../common/AppIconButton';
import { FieldInput } from '../form/FieldInput';
import { ToggleChip } from '../form/ToggleChip';
import { barStyles } from './barStyles';

const DIRECTIONS = ['tx', 'rx'] as const;

interface Props {
  filter: LogFilter;
  /** Receives null when the user closes the filter. */
  onChange: (filter: LogFilter | null) => void;
}

export function FilterBar({ filter, onChange }: Props): ReactElement {
  useAndroidBack(() => onChange(null));
  return (
    <View style={barStyles.row}>
      <FieldInput
        label="Filter by text or hex"
        placeholder="Text or hex"
        autoFocus
        returnKeyType="search"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        style={barStyles.input}
      />
      {DIRECTIONS.map((direction) => (
        <ToggleChip
          key={direction}
          label={direction.toUpperCase()}
          accessibilityLabel={`${direction.toUpperCase()} only`}
          value={filter.direction === direction}
          onChange={(isOn) => onChange({ ...filter, direction: isOn ? direction : 'all' })}
        />
      ))}
      <AppIconButton icon="close" label="Close filter" onPress={() => onChange(null)} />
    </View>
  );
}
