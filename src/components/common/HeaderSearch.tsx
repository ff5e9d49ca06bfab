import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/colors';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { FieldInput } from '../form/FieldInput';
import { AppIconButton } from './AppIconButton';

export interface SearchProps {
  /** Names the button that opens the search, and is the field's placeholder. */
  label: string;
  /** null while the search is closed. */
  query: string | null;
  onChange: (query: string | null) => void;
}

/** Replaces the content of the header while a search is open. Android's Back closes it. */
export function HeaderSearch({
  label,
  query,
  onChange,
  autoFocus,
}: SearchProps & { autoFocus: boolean }): ReactElement {
  useAndroidBack(() => onChange(null));
  return (
    <>
      <AppIconButton icon="arrow-left" label="Close search" onPress={() => onChange(null)} />
      <FieldInput
        label={label}
        placeholder={label}
        autoFocus={autoFocus}
        returnKeyType="search"
        maxFontSizeMultiplier={1.3}
        value={query ?? ''}
        onChangeText={onChange}
        style={styles.input}
      />
      {query ? (
        <AppIconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    borderWidth: 0,
    backgroundColor: colors.header,
    fontSize: 18,
  },
});
