import { useState, type ReactElement } from 'react';

import type { RecordingColumn } from '../../models/recording/recordingSummary';
import { createTextMatcher } from '../../models/text/textSearch';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { FieldInput } from '../form/FieldInput';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';

const MIN_SEARCH_COLUMN_COUNT = 7;
const MAX_LISTED_COLUMN_COUNT = 100;

interface Props {
  columns: RecordingColumn[];
  onSelect: (columnIndex: number) => void;
  onDismiss: () => void;
}

/** The query is kept here, inside the dialog's portal. */
function ColumnChoices({ columns, onSelect, onDismiss }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);
  const indices = columns.flatMap(({ title }, index) => (matchesQuery(title) ? index : []));
  const omittedCount = indices.length - MAX_LISTED_COLUMN_COUNT;
  return (
    <>
      {columns.length >= MIN_SEARCH_COLUMN_COUNT && (
        <FieldInput
          label="Search columns"
          placeholder="Search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <RowGroup>
        {indices.slice(0, MAX_LISTED_COLUMN_COUNT).map((index) => (
          <LinkRow
            key={index}
            icon="chart-line"
            title={columns[index].title}
            onPress={() => {
              onDismiss();
              onSelect(index);
            }}
          />
        ))}
      </RowGroup>
      {indices.length === 0 && <AppText color="textSecondary">No column matches.</AppText>}
      {omittedCount > 0 && (
        <AppText color="textSecondary">{`Search to find the other ${omittedCount}.`}</AppText>
      )}
    </>
  );
}

export function ChartColumnDialog(props: Props): ReactElement {
  return (
    <AppDialog title="Chart a column" onDismiss={props.onDismiss}>
      <ColumnChoices {...props} />
    </AppDialog>
  );
}
