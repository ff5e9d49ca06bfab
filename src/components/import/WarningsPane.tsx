import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportPreview } from '../../hooks/useImportPreview';
import type { WarningCause } from '../../import/importSource';
import type { Answer } from '../../import/questions/question';
import { acceptWarnings, type WarningRow } from '../../import/review';
import { groupByKey } from '../../models/lists/itemLists';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { CardList } from '../common/CardList';
import { CountedHeading } from '../common/CountedHeading';
import { EmptyState } from '../common/EmptyState';
import { RowCard } from './RowCard';

const CAUSE_TITLES: Record<WarningCause, string> = {
  length: 'Unclear length',
  overlap: 'Overlapping addresses',
  coil: 'More than on or off',
  section: 'Probably another table',
  scale: 'Unclear scale',
  scaleFactor: 'Unclear scale factor',
  offset: 'Unclear offset',
  arithmetic: 'A calculation in a remark',
  remark: 'A remark, but no scale',
  cell: 'Unclear cell',
  sign: 'Unclear sign or format',
  limits: 'Unclear write limits',
  choice: 'Not stated in the file',
  reserved: 'Possibly unused',
};

interface CauseHeading {
  cause: WarningCause;
  rows: WarningRow[];
}

interface Props {
  preview: ImportPreview;
  /** The fields that the user changes in the first row apply to all of rows. */
  onEditRows: (rows: WarningRow[]) => void;
}

/** The rows to check, by cause. Each is shown as it would be imported. */
export function WarningsPane({ preview, onEditRows }: Props): ReactElement {
  const { warningRows } = preview;
  const items = useMemo(
    () =>
      [...groupByKey(warningRows, ({ warning }) => warning.cause)].flatMap(
        ([cause, rows]): (CauseHeading | WarningRow)[] => [{ cause, rows }, ...rows],
      ),
    [warningRows],
  );

  function acceptRows(rows: WarningRow[]): void {
    preview.updateReview((review) => acceptWarnings(review, rows));
    preview.selectRows(rows, true);
  }

  function chooseReading(row: WarningRow, { applyTo }: Answer): void {
    preview.updateChoices(applyTo);
    preview.selectRows([row], true);
  }

  function renderHeading({ cause, rows }: CauseHeading): ReactElement {
    const title = CAUSE_TITLES[cause];
    return (
      <View style={styles.heading}>
        <CountedHeading title={title} count={rows.length} />
        {rows.length > 1 && (
          <View style={styles.actions}>
            <AppButton
              variant="text"
              label="Edit all"
              accessibilityLabel={`Edit all: ${title}`}
              onPress={() => onEditRows(rows)}
            />
            <AppButton
              variant="text"
              label="Accept all"
              accessibilityLabel={`Accept all: ${title}`}
              onPress={() => acceptRows(rows)}
            />
          </View>
        )}
      </View>
    );
  }

  function renderRow(row: WarningRow): ReactElement {
    const actions = row.warning.answers?.map((answer) => ({
      label: answer.label,
      accessibilityLabel: `${row.label}: ${answer.label}`,
      onPress: () => chooseReading(row, answer),
    }));
    return (
      <RowCard
        row={row}
        actions={actions}
        isChecked={false}
        onToggle={() => acceptRows([row])}
        onEdit={() => onEditRows([row])}
      >
        <AppText variant="detail" color="warning">
          {`Line ${row.line}: ${row.warning.reason}`}
        </AppText>
      </RowCard>
    );
  }

  if (items.length === 0) {
    return <EmptyState icon="check-circle-outline" title="Nothing left to check" />;
  }
  return (
    <CardList
      data={items}
      keyExtractor={(item) => ('line' in item ? String(item.line) : item.cause)}
      renderCard={(item) => ('line' in item ? renderRow(item) : renderHeading(item))}
      header={
        <AppText variant="hint" color="textSecondary">
          These rows may be misread. Tick one to import it as shown, or edit it.
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
