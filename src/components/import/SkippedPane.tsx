import type { ReactElement } from 'react';

import { shortenCell } from '../../import/cells/cellText';
import type { SkippedRow } from '../../import/importSource';
import { Banner } from '../common/Banner';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';

interface Props {
  rows: SkippedRow[];
  isTable: boolean;
}

export function SkippedPane({ rows, isTable }: Props): ReactElement {
  if (rows.length === 0) {
    return <EmptyState icon="check-circle-outline" title="Every row was understood" />;
  }
  return (
    <CardList
      data={rows}
      keyExtractor={({ line }) => String(line)}
      renderCard={({ line, label, reason }) => (
        <Banner
          severity="warning"
          title={`${isTable ? 'Line' : 'Entry'} ${line}${label && `: ${shortenCell(label)}`}`}
          message={reason}
        />
      )}
    />
  );
}
