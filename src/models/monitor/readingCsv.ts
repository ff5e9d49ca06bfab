import { sortDistinctNumbers } from '../lists/numberLists';
import type { RegisterDef } from '../schema/register';
import type { AddressNotation } from '../text/address';
import { formatHeader, formatRow, formatTextCell } from '../text/csvRows';
import type { Trend } from '../trend/trend';
import { formatStatistics, summarizeBuckets } from '../trend/trendStatistics';
import { getQualifiedName } from '../values/registerDisplay';
import { formatExactValue } from '../values/registerSample';
import type { RegisterReading } from './reading';

const STATISTIC_NAMES = ['minimum', 'average', 'maximum'];

function getColumnTitle(register: RegisterDef, notation: AddressNotation): string {
  return getQualifiedName(register, notation) + (register.unit && ` (${register.unit})`);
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
  return formatHeader(registers.map((register) => getColumnTitle(register, notation)));
}

/** A cell is empty if getReading returns null, or a reading that failed or is unavailable. */
export function formatRecordingRow(
  epochMs: number,
  registers: RegisterDef[],
  getReading: (registerId: string) => RegisterReading | null,
): string {
  const cells = registers.map((register) => formatReadingCell(register, getReading(register.id)));
  return formatRow(epochMs, cells);
}

/** Returns one row for each interval in which any series has a reading. */
export function formatTrendCsv(
  { window, startMs, series }: Trend,
  notation: AddressNotation,
): string {
  const titles = series.flatMap(({ register }) =>
    STATISTIC_NAMES.map((name) => `${getColumnTitle(register, notation)} ${name}`),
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
    return formatRow(startMs + index * window.bucketMs, cells);
  });
  return formatHeader(titles) + rows.join('');
}
