import { sortDistinctNumbers } from '../lists/numberLists';
import type { RegisterDef } from '../schema/register';
import { describeAddress, type AddressNotation } from '../text/address';
import { formatCsvHeader, formatTimedCsvRow, formatTextCell } from '../text/csvRows';
import type { Trend } from '../trend/trend';
import { formatStatistics, summarizeBuckets } from '../trend/trendStatistics';
import { getQualifiedName } from '../values/registerDisplay';
import { formatExactValue } from '../values/registerSample';
import type { RegisterReading } from './reading';

const STATISTIC_NAMES = ['minimum', 'average', 'maximum'];

/** Maps repeat a label in several groups, so a title that is not unique gets its address. */
function createColumnTitles(registers: RegisterDef[], notation: AddressNotation): string[] {
  const titles = registers.map(
    (register) => getQualifiedName(register, notation) + (register.unit && ` (${register.unit})`),
  );
  const countsByTitle = new Map<string, number>();
  titles.forEach((title) => countsByTitle.set(title, (countsByTitle.get(title) ?? 0) + 1));
  return titles.map((title, index) =>
    countsByTitle.get(title) === 1
      ? title
      : `${title} · ${describeAddress(registers[index], notation)}`,
  );
}

function formatReadingCell(register: RegisterDef, reading: RegisterReading | null): string {
  if (reading?.status !== 'ok') {
    return '';
  }
  if (register.dataType === 'int64' || register.dataType === 'uint64') {
    // A scaled 64-bit integer can have more digits than reading.value holds.
    return formatExactValue(register, reading);
  }
  const text = String(reading.value);
  return Number.isFinite(reading.value) ? text : formatTextCell(text);
}

export function formatRecordingHeader(registers: RegisterDef[], notation: AddressNotation): string {
  return formatCsvHeader(createColumnTitles(registers, notation));
}

/** A cell is empty if getReading returns null, or a reading that failed or is unavailable. */
export function formatRecordingRow(
  epochMs: number,
  registers: RegisterDef[],
  getReading: (registerId: string) => RegisterReading | null,
): string {
  const cells = registers.map((register) => formatReadingCell(register, getReading(register.id)));
  return formatTimedCsvRow(epochMs, cells);
}

/** Returns one row for each interval in which any series has a reading. */
export function formatTrendCsv(
  { window, startMs, series }: Trend,
  notation: AddressNotation,
): string {
  const registers = series.map(({ register }) => register);
  const titles = createColumnTitles(registers, notation).flatMap((title) =>
    STATISTIC_NAMES.map((name) => `${title} ${name}`),
  );
  const indices = sortDistinctNumbers(
    series.flatMap(({ buckets }) => buckets.map(({ index }) => index)),
  );
  const rows = indices.map((index) => {
    const cells = series.flatMap(({ register, buckets }) => {
      const bucket = buckets.find((candidate) => candidate.index === index);
      return bucket
        ? formatStatistics(register, summarizeBuckets([bucket]), 'exact')
        : ['', '', ''];
    });
    return formatTimedCsvRow(startMs + index * window.bucketMs, cells);
  });
  return formatCsvHeader(titles) + rows.join('');
}
