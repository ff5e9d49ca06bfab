import { closeEvent, getLatestTimeMs } from '../../models/events/monitorEvent';
import { createColumnRegister, selectSpanWindow } from '../../models/recording/columnTrend';
import {
  createColumnFromTitle,
  type RecordingColumn,
  type RecordingSummary,
  type TimeSpan,
} from '../../models/recording/recordingSummary';
import { RowEventDetector, type DerivedEvents } from '../../models/recording/RowEventDetector';
import type { Trend } from '../../models/trend/trend';
import type { FileInfo } from '../../platform/FileStore';
import type { Platform } from '../../platform/Platform';
import { BucketQueue } from '../history/BucketQueue';
import { readEventFile } from './eventFile';
import { RecordingRowReader, type ReadControl } from './RecordingRowReader';
import type { Recording } from './RecordingStorage';

type ReadPlatform = Pick<Platform, 'clock' | 'recordingFiles'>;

async function deriveEvents(
  reader: RecordingRowReader,
  columns: RecordingColumn[],
  span: TimeSpan,
  control: ReadControl,
): Promise<DerivedEvents> {
  const detector = new RowEventDetector(columns, span.startMs);
  await reader.readRows(span, control, (timeMs, cells) => detector.addRow(timeMs, cells));
  return detector.finishEvents();
}

/** Reads all the rows only if the recording has no stored events. Rejects if it has no header. */
export async function readRecordingSummary(
  platform: ReadPlatform,
  recording: Recording,
  control: ReadControl,
): Promise<RecordingSummary> {
  const { name, profileName, isOpen } = recording;
  const reader = new RecordingRowReader(platform, recording);
  const { titles, firstRowMs, lastRowMs } = await reader.readTitlesAndTimes();
  const columns = titles.map((title, index) => ({
    ...createColumnFromTitle(title),
    ...recording.columns?.[index],
  }));
  const startMs = recording.startedAt ?? firstRowMs ?? 0;
  const span = { startMs, endMs: Math.max(startMs, lastRowMs ?? 0) };
  const eventFile = await readEventFile(platform.recordingFiles, name);
  const { events, unreadSlaveIds } =
    eventFile ?? (await deriveEvents(reader, columns, span, control));
  const status = eventFile === null ? 'interrupted' : 'truncated';
  const latestMs = getLatestTimeMs(events, span.endMs);
  return {
    ...span,
    profileName,
    columns,
    events: isOpen ? events : events.map((event) => closeEvent(event, status, latestMs)),
    unreadSlaveIds,
    hasDerivedEvents: eventFile === null,
    wasInterrupted: !isOpen && eventFile?.isClosed === false,
  };
}

/** Reads only the rows of span. An empty cell or a text is a gap in the line. */
export async function readColumnTrend(
  platform: ReadPlatform,
  file: FileInfo,
  { columnIndex, ...span }: TimeSpan & { columnIndex: number },
  control: ReadControl,
): Promise<Trend> {
  const window = selectSpanWindow(span);
  const queue = new BucketQueue(window.bucketMs);
  await new RecordingRowReader(platform, file).readRows(span, control, (timeMs, cells) =>
    queue.addValue(timeMs, Number(cells[columnIndex + 1] || NaN)),
  );
  const startMs = span.startMs - (span.startMs % window.bucketMs);
  const buckets = queue.getBuckets(startMs);
  return { window, startMs, series: [{ register: createColumnRegister(buckets), buckets }] };
}
