import type { ReactElement } from 'react';

import type { RequestCounts } from '../../models/monitor/linkStatistics';
import { StatTiles } from '../common/StatTiles';

export function CounterTiles({ counts }: { counts: RequestCounts }): ReactElement {
  const { sentCount, successCount, errorCount } = counts;
  return (
    <StatTiles
      stats={[
        { label: 'Sent', value: sentCount },
        { label: 'Good', value: successCount, color: successCount > 0 ? 'success' : undefined },
        { label: 'Errors', value: errorCount, color: errorCount > 0 ? 'error' : undefined },
      ]}
    />
  );
}
