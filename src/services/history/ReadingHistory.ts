import type { RegisterReading } from '../../models/monitor/reading';
import type { RegisterDef } from '../../models/schema/register';
import {
  hasTrend,
  TREND_BUCKET_COUNT,
  TREND_WINDOWS,
  type Trend,
  type TrendWindow,
} from '../../models/trend/trend';
import { EventEmitter, type Unsubscribe } from '../../platform/EventSource';
import type { Platform } from '../../platform/Platform';
import { AscendingClock } from '../AscendingClock';
import type { ReadingFeed } from '../readings/ReadingFeed';
import { BucketQueue } from './BucketQueue';

interface RegisterHistory {
  /** One for each of TREND_WINDOWS. */
  queues: BucketQueue[];
  lastAttemptMs: number;
  attemptCount: number;
}

/** The last hour of each measurement of the feed's profile. It outlasts a stop and a restart. */
export class ReadingHistory extends EventEmitter<{ clear(): void }> {
  private readonly histories = new Map<string, RegisterHistory>();
  private profileId: string | undefined;
  private trendIds = new Set<string>();
  /** The queues use its time, so setting the phone's clock does not break a line. */
  private readonly bucketClock: AscendingClock;
  /** The phone's time minus that of bucketClock, at the latest reading. */
  private clockShiftMs = 0;

  constructor(
    platform: Pick<Platform, 'clock' | 'lifecycle'>,
    private readonly feed: ReadingFeed,
  ) {
    super();
    this.bucketClock = new AscendingClock(platform);
    feed.subscribe(() => this.applyFeedState());
    feed.on('readings', (readings) => {
      const timeMs = this.bucketClock.readEpochMs();
      this.clockShiftMs = platform.clock.getEpochMs() - timeMs;
      readings.forEach((reading) => this.addReading(reading, timeMs));
    });
    feed.on('overdue', (registerIds) => registerIds.forEach((id) => this.addGap(id)));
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
      buckets: histories[index]?.queues[TREND_WINDOWS.indexOf(window)].getBuckets(startMs) ?? [],
    }));
    const shiftMs = Math.round(this.clockShiftMs / window.bucketMs) * window.bucketMs;
    return { window, startMs: startMs + shiftMs, series };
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
    this.trendIds = new Set(profile?.registers.filter(hasTrend).map(({ id }) => id));
    if (profile?.id !== this.profileId) {
      this.profileId = profile?.id;
      this.clearRegisters([...this.histories.keys()]);
    }
    const isRunning = this.feed.getState().status === 'running';
    for (const registerId of this.histories.keys()) {
      // An edit can take the trend from a register, and a later one give it back.
      if (!isRunning || !this.trendIds.has(registerId)) {
        this.addGap(registerId);
      }
    }
  }

  private addGap(registerId: string): void {
    this.histories.get(registerId)?.queues.forEach((queue) => queue.addGap());
  }

  private addReading({ registerId, status, value }: RegisterReading, timeMs: number): void {
    if (!this.trendIds.has(registerId)) {
      return;
    }
    const history = this.histories.get(registerId) ?? this.createHistory(registerId);
    history.lastAttemptMs = timeMs;
    history.attemptCount++;
    const numericValue = status === 'ok' ? Number(value) : NaN;
    history.queues.forEach((queue) => queue.addValue(timeMs, numericValue));
  }

  private createHistory(registerId: string): RegisterHistory {
    const queues = TREND_WINDOWS.map(({ bucketMs }) => new BucketQueue(bucketMs));
    const history = { queues, lastAttemptMs: 0, attemptCount: 0 };
    this.histories.set(registerId, history);
    return history;
  }
}
