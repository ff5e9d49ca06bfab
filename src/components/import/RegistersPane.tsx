import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { REGISTER_LIMIT_MESSAGE } from '../../constants/messages';
import { useSettings } from '../../context/SettingsContext';
import type { ImportPreview } from '../../hooks/useImportPreview';
import { useNextFrameValue } from '../../hooks/useNextFrameValue';
import type { LiveValues } from '../../hooks/usePreviewPoller';
import type { RegisterRow } from '../../import/importSource';
import { editRows } from '../../import/review';
import { groupByKey } from '../../models/lists/itemLists';
import { formatAddress } from '../../models/text/address';
import { formatCount } from '../../models/text/countText';
import { createTextMatcher } from '../../models/text/textSearch';
import { AppButton } from '../common/AppButton';
import { AppIconButton } from '../common/AppIconButton';
import { Banner } from '../common/Banner';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { ChoiceRow } from '../form/ChoiceRow';
import { FieldInput } from '../form/FieldInput';
import { LiveValue } from './PreviewValue';
import { RowCard } from './RowCard';

/** With more rows than this, the groups start collapsed, so that they can be ticked without scrolling. */
const MAX_EXPANDED_ROW_COUNT = 40;

interface GroupHeading {
  name: string;
  rows: RegisterRow[];
  isExpanded: boolean;
}

interface Props {
  preview: ImportPreview;
  liveValues: LiveValues;
  showsWritableOnly: boolean;
  onShowAll: () => void;
  onEditRow: (row: RegisterRow) => void;
}

export function RegistersPane(props: Props): ReactElement {
  const { preview, liveValues, showsWritableOnly, onShowAll, onEditRow } = props;
  const { registerRows, isRowSelected, selectRows } = preview;
  const { addressNotation } = useSettings();
  const [query, setQuery] = useState('');
  const [expansions, setExpansions] = useState<ReadonlyMap<string, boolean>>(new Map());
  const deferredQuery = useNextFrameValue(query);

  const shownRows = useMemo(() => {
    const isMatch = createTextMatcher(deferredQuery);
    return registerRows.filter(
      ({ register }) =>
        (register.isWritable || !showsWritableOnly) &&
        (deferredQuery === '' ||
          isMatch(
            `${register.label} ${register.group} ${formatAddress(register, addressNotation)}`,
          )),
    );
  }, [registerRows, showsWritableOnly, deferredQuery, addressNotation]);

  const items = useMemo((): (RegisterRow | GroupHeading)[] => {
    const groups = groupByKey(shownRows, ({ register }) => register.group || 'Other');
    return groups.size < 2
      ? shownRows
      : [...groups].flatMap(([name, rows]) => {
          const isExpanded = expansions.get(name) ?? shownRows.length <= MAX_EXPANDED_ROW_COUNT;
          return [{ name, rows, isExpanded }, ...(isExpanded ? rows : [])];
        });
  }, [shownRows, expansions]);

  function makeReadOnly(): void {
    // A write-only register would be left with no use.
    const isWriteOnly = ({ register }: RegisterRow): boolean => register.readMode === 'never';
    const readableRows = shownRows.filter((row) => !isWriteOnly(row));
    preview.updateReview((review) => editRows(review, readableRows, { isWritable: false }));
    selectRows(shownRows.filter(isWriteOnly), false);
    onShowAll();
  }

  function renderGroup({ name, rows, isExpanded }: GroupHeading): ReactElement {
    const selectedCount = rows.filter(isRowSelected).length;
    const isFullySelected = selectedCount === rows.length;
    return (
      <ChoiceRow
        isHeading
        role="checkbox"
        label={name}
        detail={`${selectedCount} of ${formatCount(rows.length, 'register')}`}
        isChecked={isFullySelected || (selectedCount > 0 && 'mixed')}
        onPress={() => selectRows(rows, !isFullySelected)}
        trailing={
          <AppIconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={`${isExpanded ? 'Collapse' : 'Expand'} ${name}`}
            onPress={() => setExpansions(new Map(expansions).set(name, !isExpanded))}
          />
        }
      />
    );
  }

  function renderRow(row: RegisterRow): ReactElement {
    return (
      <RowCard
        row={row}
        isChecked={isRowSelected(row)}
        onToggle={() => selectRows([row], !isRowSelected(row))}
        onEdit={() => onEditRow(row)}
      >
        <LiveValue poller={liveValues.poller} register={row.register} />
      </RowCard>
    );
  }

  if (registerRows.length === 0) {
    return (
      <EmptyState
        icon="table-question"
        title="No rows yet"
        hint={preview.saveDisabledReason ?? 'This file has no registers.'}
      />
    );
  }
  return (
    <CardList
      data={items}
      keyExtractor={(item) => ('line' in item ? String(item.line) : `group ${item.name}`)}
      renderCard={(item) => ('line' in item ? renderRow(item) : renderGroup(item))}
      header={
        <>
          {preview.exceedsRegisterLimit && !showsWritableOnly && (
            <Banner
              severity="info"
              title={`This map has ${registerRows.length} registers`}
              message={`${REGISTER_LIMIT_MESSAGE}. Tick the ones that you need.`}
            />
          )}
          {liveValues.isDeclined && (
            <Banner
              severity="info"
              message="No live values: you chose not to send beside another master."
              actions={[{ label: 'Try again', onPress: liveValues.resumePolling }]}
            />
          )}
          {showsWritableOnly && (
            <Banner
              severity="warning"
              title="These registers can be written"
              actions={[
                { label: 'Make them read-only', onPress: makeReadOnly },
                { label: 'Show all', onPress: onShowAll },
              ]}
            />
          )}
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
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  search: { flex: 1, minWidth: 0 },
});
