import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import type { ImportPreview } from '../../hooks/useImportPreview';
import { describeRegister } from '../../models/profiles/describeRegister';
import { formatAddress } from '../../models/text/address';
import { createTextMatcher } from '../../models/text/textSearch';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { FieldInput } from '../form/FieldInput';
import { RowGroup } from '../form/RowGroup';
import { ChoiceRow } from './ChoiceRow';

export function RegistersPane({ preview }: { preview: ImportPreview }): ReactElement {
  const { registerRows, deselectedLines, selectRows } = preview;
  const { addressNotation } = useSettings();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const shownRows = useMemo(() => {
    const isMatch = createTextMatcher(deferredQuery);
    return deferredQuery === ''
      ? registerRows
      : registerRows.filter(({ register }) =>
          isMatch(`${register.label} ${formatAddress(register, addressNotation)}`),
        );
  }, [registerRows, deferredQuery, addressNotation]);

  if (registerRows.length === 0) {
    return (
      <EmptyState
        icon="table-question"
        title="No rows yet"
        hint="Answer the questions in Setup. Skipped gives the reason for each row."
      />
    );
  }
  return (
    <CardList
      data={shownRows}
      keyExtractor={({ line }) => String(line)}
      header={
        <>
          <View style={styles.toolbar}>
            <FieldInput
              label="Search rows"
              placeholder="Search"
              returnKeyType="search"
              value={query}
              onChangeText={setQuery}
              style={styles.search}
            />
            <AppButton
              variant="text"
              label="All"
              accessibilityLabel="Select all rows shown"
              onPress={() => selectRows(shownRows, true)}
            />
            <AppButton
              variant="text"
              label="None"
              accessibilityLabel="Select none of the rows shown"
              onPress={() => selectRows(shownRows, false)}
            />
          </View>
          {shownRows.length === 0 && (
            <Banner severity="info" message="No label or address matches. Try fewer words." />
          )}
        </>
      }
      renderCard={(row) => (
        <RowGroup>
          <ChoiceRow
            role="checkbox"
            label={row.register.label}
            detail={describeRegister(row.register, addressNotation)}
            isChecked={!deselectedLines.has(row.line)}
            onPress={() => selectRows([row], deselectedLines.has(row.line))}
          />
        </RowGroup>
      )}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  search: { flex: 1, minWidth: 0 },
});
