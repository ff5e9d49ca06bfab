import { formatCsvHeader, formatTimedCsvRow, formatTextCell } from '../text/csvRows';
import { describeEvent } from './describeEvent';
import type { MonitorEvent } from './monitorEvent';

export function formatEventCsv(events: MonitorEvent[]): string {
  const rows = events.map((event) => {
    const { details, startMs, occurrenceCount, durationMs, status } = event;
    const { title, detail } = describeEvent(event);
    return formatTimedCsvRow(startMs, [
      details.kind,
      'slaveId' in details ? String(details.slaveId ?? '') : '',
      formatTextCell(title),
      formatTextCell(detail),
      String(occurrenceCount),
      status === 'ongoing' || durationMs === 0 ? '' : String(durationMs / 1000),
    ]);
  });
  return (
    formatCsvHeader(['Kind', 'Slave', 'Event', 'Detail', 'Count', 'Duration (s)']) + rows.join('')
  );
}
