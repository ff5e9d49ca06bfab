import type { RegisterReading } from '../../models/monitor/reading';
import { isNumericRegister, type RegisterDef } from '../../models/schema/register';
import {
  TREND_BUCKET_COUNT,
  TREND_WINDOWS,
  type Trend,
  type TrendWindow,
} from '../../models/trend/trend';
import { EventEmitter, type Unsubscribe } from '../../platform/EventSource';
import type { ReadingFeed } from '../readings/ReadingFeed';
import { BucketRing } from './BucketRing';

/** A larger value could overflow a sum or an axis, so it is a gap, as NaN and Infinity are. */
const MAX_MAGNITUDE = 1e300;

interface RegisterHistory {
  /** One for each of TREND_WINDOWS. */
  rings: BucketRing[];
  lastAttemptMs: number;
  attemptCount: number;
}

/** The last hour of each numeric register of the feed's profile. It outlasts a stop and a restart. */
export class ReadingHistory extends EventEmitter<{ clear(): void }> {
  private readonly histories = new Map<string, RegisterHistory>();
  private profileId: string | undefined;
  private numericIds = new Set<string>();

  constructor(private readonly feed: ReadingFeed) {
    super();
    feed.subscribe(() => this.applyFeedState());
    feed.on('readings', (readings) => readings.forEach((reading) => this.addReading(reading)));
    feed.on('profileChange', (_profile, unchangedIds) => {
      this.applyFeedState();
      this.clearRegisters([...this.histories.keys()].filter((id) => !unchangedIds.has(id)));
    });
  }

  /** The window ends with the latest attempt to read any of registers, so it does not advance after a stop. */
  getTrend(profileId: string, registers: RegisterDef[], window: TrendWindow): Trend {
    const histories = registers.map(({ id }) =>
      profileId === this.profileId ? this.histories.get(id) : undefined,
    );
    const endMs = Math.max(...histories.map((history) => history?.lastAttemptMs ?? 0));
    const startMs =
      (Math.floor(endMs / window.bucketMs) + 1 - TREND_BUCKET_COUNT) * window.bucketMs;
    const series = registers.map((register, index) => ({
      register,
      buckets: histories[index]?.rings[TREND_WINDOWS.indexOf(window)].getBuckets(startMs) ?? [],
    }));
    return { window, startMs, series };
  }

  /** The count changes whenever the trend of registers does. */
  countAttempts(registers: RegisterDef[]): number {
    return registers.reduce((sum, { id }) => sum + (this.histories.get(id)?.attemptCount ?? 0), 0);
  }

  subscribe(registers: RegisterDef[], listener: () => void): Unsubscribe {
    const subscriptions = [
      this.on('clear', listener),
      ...registers.map(({ id }) => this.feed.readings.subscribe(id, listener)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  clearRegisters(registerIds: string[]): void {
    registerIds.forEach((id) => this.histories.delete(id));
    this.events.emit('clear');
  }

  private applyFeedState(): void {
    const profile = this.feed.getProfile();
    this.numericIds = new Set(profile?.registers.filter(isNumericRegister).map(({ id }) => id));
    if (profile?.id !== this.profileId) {
      this.profileId = profile?.id;
      this.clearRegisters([...this.histories.keys()]);
    }
    if (this.feed.getState().status !== 'running') {
      this.histories.forEach(({ rings }) => rings.forEach((ring) => ring.addGap()));
    }
  }

  private addReading({ registerId, status, value, ts }: RegisterReading): void {
    if (!this.numericIds.has(registerId)) {
      return;
    }
    const history = this.histories.get(registerId) ?? this.createHistory(registerId);
    history.lastAttemptMs = ts;
    history.attemptCount++;
    const numericValue = status === 'ok' ? Number(value) : NaN;
    for (const ring of history.rings) {
      if (Math.abs(numericValue) <= MAX_MAGNITUDE) {
        ring.addValue(ts, numericValue);
      } else {
        ring.addGap();
      }
    }
  }

  private createHistory(registerId: string): RegisterHistory {
    const rings = TREND_WINDOWS.map(({ bucketMs }) => new BucketRing(bucketMs));
    const history = { rings, lastAttemptMs: 0, attemptCount: 0 };
    this.histories.set(registerId, history);
    return history;
  }
}
