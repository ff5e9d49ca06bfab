import type { TrendSeries } from '../../models/trend/trend';
import { formatStatistics, summarizeBuckets } from '../../models/trend/trendStatistics';
import type { Stat } from '../common/StatTiles';

/** Returns the minimum, average and maximum of series, or placeholders if it has no reading. */
export function createTrendStats(series: TrendSeries | null): Stat[] {
  const texts = series?.buckets.length
    ? formatStatistics(series.register, summarizeBuckets(series.buckets))
    : [];
  return ['Minimum', 'Average', 'Maximum'].map((label, index) => ({
    label,
    value: texts.at(index) ?? '--',
  }));
}
