import type { ReactElement } from 'react';

import { shortenCell } from '../../import/cells/cellText';
import type { SkippedRow } from '../../import/importSource';
import { Banner } from '../common/Banner';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';

interface Props {
  rows: SkippedRow[];
  isTable: boolean;
  onEditRow: (row: SkippedRow) => void;
}

export function SkippedPane({ rows, isTable, onEditRow }: Props): ReactElement {
  if (rows.length === 0) {
    return <EmptyState icon="check-circle-outline" title="Every row was understood" />;
  }
  return (
    <CardList
      data={rows}
      keyExtractor={({ line }) => String(line)}
      renderCard={(row) => (
        <Banner
          severity="warning"
          title={`${isTable ? 'Line' : 'Entry'} ${row.line}${row.label && `: ${shortenCell(row.label)}`}`}
          message={row.reason}
          actions={[
            {
              label: 'Edit',
              accessibilityLabel: `Edit ${row.label}`,
              onPress: () => onEditRow(row),
            },
          ]}
        />
      )}
    />
  );
}
