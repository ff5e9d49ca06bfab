import { EventList } from '../../src/models/events/EventList';
import { FORMAT_VERSION } from '../../src/models/schema/formatVersion';
import { formatCsvHeader } from '../../src/models/text/csvRows';
import { createFileName } from '../../src/models/text/fileName';
import type { FileStore } from '../../src/platform/FileStore';
import { getEventFileNames } from '../../src/services/recording/eventFile';

const PROFILE_NAME = 'Plant room';
const SLAVE_IDS = Array.from({ length: 12 }, (_, index) => index + 1);
const QUANTITIES = [
  { title: 'Temperature (°C)', mean: 21, amplitude: 3, decimalCount: 1 },
  { title: 'Humidity (%)', mean: 48, amplitude: 9, decimalCount: 1 },
  { title: 'Voltage (V)', mean: 230, amplitude: 4, decimalCount: 4 },
  { title: 'Current (A)', mean: 6, amplitude: 5, decimalCount: 5 },
  { title: 'Power (W)', mean: 0, amplitude: 1400, decimalCount: 2 },
  { title: 'Pump', mean: 0.5, amplitude: 0.4, decimalCount: 0 },
];
const ROWS_PER_MINUTE = 60;
/** Slave 7 is out for 8 s, seven hours into the recording. */
const OUTAGE = { slaveId: 7, startIndex: 25_091, endIndex: 25_099 };

interface SampleOptions {
  startedAt: number;
  hourCount: number;
  /** Format 1 has no event file. */
  version: 1 | typeof FORMAT_VERSION;
}

function formatValueCells(minute: number, silentSlaveId: number | null): string {
  return SLAVE_IDS.flatMap((slaveId) =>
    QUANTITIES.map(({ mean, amplitude, decimalCount }) => {
      const wave = 0.9 * Math.sin(minute / 90 + slaveId) + 0.1 * Math.sin(minute / 3);
      return slaveId === silentSlaveId ? '' : (mean + amplitude * wave).toFixed(decimalCount);
    }),
  ).join(',');
}

function formatMinute(startedAt: number, minute: number): string {
  const cells = formatValueCells(minute, null);
  const rows = Array.from({ length: ROWS_PER_MINUTE }, (_, second) => {
    const index = minute * ROWS_PER_MINUTE + second + 1;
    const time = new Date(startedAt + index * 1000).toISOString().replace('Z', '+00:00');
    const isInOutage = index >= OUTAGE.startIndex && index < OUTAGE.endIndex;
    return `${time},${isInOutage ? formatValueCells(minute, OUTAGE.slaveId) : cells}\r\n`;
  });
  return rows.join('');
}

/** Writes a finished recording of 12 slaves with 6 columns each and a row every second. */
export async function writeOvernightRecording(
  files: FileStore,
  { startedAt, hourCount, version }: SampleOptions,
): Promise<void> {
  const name = createFileName(PROFILE_NAME, startedAt, 'csv');
  const titles = SLAVE_IDS.flatMap((id) => QUANTITIES.map(({ title }) => `Slave ${id}: ${title}`));
  await files.writeText(
    `${name}.json`,
    JSON.stringify({ version, profileName: PROFILE_NAME, startedAt }),
  );
  await files.writeText(name, formatCsvHeader(titles));
  for (let minute = 0; minute < hourCount * 60; minute++) {
    await files.appendText(name, formatMinute(startedAt, minute));
  }
  if (version === FORMAT_VERSION) {
    const list = new EventList(startedAt);
    const details = { kind: 'outage', slaveId: OUTAGE.slaveId, cause: 'stoppedAnswering' } as const;
    list.applyChange({ phase: 'started', details }, startedAt + OUTAGE.startIndex * 1000);
    list.applyChange({ phase: 'ended', details }, startedAt + OUTAGE.endIndex * 1000);
    const [eventFileName] = getEventFileNames(name);
    await files.writeText(
      eventFileName,
      JSON.stringify({ version, isClosed: true, events: list.getEvents() }),
    );
  }
}
