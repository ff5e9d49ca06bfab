import { isPossibleRejection, isUnanswered, type ReadResult } from '../../modbus/pdu/readResult';
import type { ReadFunctionCode } from '../../modbus/pdu/request';
import { estimateReadMs, type PolledTable } from '../../models/monitor/pollPlan';
import type { Profile } from '../../models/schema/profile';
import type { Clock } from '../../platform/Clock';
import type { SendOptions } from '../bus/sendOptions';
import type { GapVerifier } from './GapVerifier';
import { IgnoredReadSchedule } from './IgnoredReadSchedule';
import { locateRejection } from './locateRejection';
import type { SingleReadVerifier } from './SingleReadVerifier';
import type { SlaveLink } from './SlaveLink';
import {
  getTableRange,
  isSilentlyRejectedRead,
  TablePlanner,
  type PolledRead,
} from './TablePlanner';

/** What a series of reads of one slave shares. */
export interface ReadContext extends SendOptions {
  /** The time that is left for searching the cause of a rejection. Ordinary reads do not use it up. */
  searchTimeMs: number;
  /** Any of its registers may be read to verify a one-register read. */
  profile: Profile;
  /** The writes to registers of profile, by any sender, since the series began. */
  writeCount: number;
  publishResult(read: PolledRead, result: ReadResult): void;
  /** Reports without delay that a slave's first read got no response. A final result follows. */
  publishFirstFailure(read: PolledRead, failure: ReadResult): void;
}

/** replanned: the values have no result yet, and are planned again with what the slave has shown. */
type ReadOutcome =
  { status: 'finished' | 'slaveSilent'; result: ReadResult } | { status: 'replanned' };

/** Runs the planned reads of one slave, and splits those that it rejects. */
export class SlaveReader {
  private readonly planners: Partial<Record<ReadFunctionCode, TablePlanner>> = {};
  private readonly ignoredReadSchedule = new IgnoredReadSchedule();
  /** How much longer the good reads took than estimateReadMs assumes. */
  private excessTime = { sumMs: 0, count: 0 };

  constructor(
    readonly link: SlaveLink,
    private readonly clock: Clock,
    private readonly gapVerifier: GapVerifier,
    private readonly singleReadVerifier: SingleReadVerifier,
  ) {}

  planReads(table: PolledTable): PolledRead[] {
    const readAcrossGaps = table.limits.readAcrossGaps && this.gapVerifier.allowsGaps();
    const limits = { ...table.limits, readAcrossGaps };
    return this.getPlanner(table).planReads({ ...table, limits }, this.clock.getMonotonicMs());
  }

  estimateDurationMs(read: PolledRead): number {
    const { sumMs, count } = this.excessTime;
    return isSilentlyRejectedRead(read)
      ? 0
      : estimateReadMs(read, read.table.cost) + sumMs / (count || 1);
  }

  /** Publishes a result for every value and resolves to null, unless a failure shows that the slave is silent. */
  async readTable(table: PolledTable, context: ReadContext): Promise<ReadResult | null> {
    let reads = this.planReads(table);
    const ignoredReads: PolledRead[] = [];
    for (let read = reads.shift(); read !== undefined; read = reads.shift()) {
      if (isSilentlyRejectedRead(read)) {
        ignoredReads.push(read);
        continue;
      }
      const outcome = await this.runRead(read, context);
      if (outcome.status === 'replanned') {
        reads = this.planReads({
          ...table,
          values: [read, ...reads].flatMap(({ values }) => values),
        });
      } else if (outcome.status === 'slaveSilent') {
        this.link.recordSilence(outcome.result);
        return outcome.result;
      } else {
        context.publishResult(read, outcome.result);
      }
    }
    await this.retryIgnoredReads(ignoredReads, context);
    return null;
  }

  private async runRead(read: PolledRead, context: ReadContext): Promise<ReadOutcome> {
    const planner = this.getPlanner(read.table);
    // Two timeouts normally mean that the slave is silent. A control read is worth the risk of a third
    // only if the slave has just answered, or may be rejecting this read by silence.
    const isSilenceUnlikely = this.link.hasJustAnswered() || planner.isUntried(read);
    const results = [await this.sendTimedRead(read, context)];
    if (isUnanswered(results[0])) {
      if (this.link.getHealth().status === 'unknown') {
        return this.checkPresence(read, results[0], context);
      }
      // The response may have been lost, or the slave asleep. If it is only late, it serves too.
      const options = { ...context, acceptsEarlierRead: true };
      results.push(await this.link.sendUncountedRead(getTableRange(read), options));
    }
    const result = results[results.length - 1];
    let outcome: ReadOutcome = { status: 'finished', result };
    if (result.status === 'ok') {
      planner.recordAcceptance(read);
      outcome = await this.verifyResult(read, result, context);
    } else if (
      isUnanswered(result) &&
      !(isSilenceUnlikely && (await this.link.sendControlRead(context)))
    ) {
      outcome = { status: 'slaveSilent', result };
    } else if (isPossibleRejection(result)) {
      planner.recordRejection(read, result);
      const canSearch = planner.needsSearch(read) && context.searchTimeMs > 0;
      if (canSearch && (await this.searchRejection(read, context))) {
        outcome = { status: 'replanned' };
      }
    }
    results.forEach((item) => this.link.countResult(item, outcome.status === 'replanned'));
    return outcome;
  }

  private async sendTimedRead(read: PolledRead, context: ReadContext): Promise<ReadResult> {
    const startMs = this.clock.getMonotonicMs();
    const result = await this.link.sendUncountedRead(getTableRange(read), context);
    if (result.status === 'ok') {
      const durationMs = this.clock.getMonotonicMs() - startMs;
      this.excessTime.sumMs += durationMs - estimateReadMs(read, read.table.cost);
      this.excessTime.count++;
    }
    return result;
  }

  /** Follows the failure of a slave's first read. It may only ignore merged reads, so one value is read alone. */
  private async checkPresence(
    read: PolledRead,
    failure: ReadResult,
    context: ReadContext,
  ): Promise<ReadOutcome> {
    this.link.countResult(failure, false);
    context.publishFirstFailure(read, failure);
    const result = await this.link.sendCheckRead(getTableRange(read, read.parts[0]), context);
    return isUnanswered(result) ? { status: 'slaveSilent', result } : { status: 'replanned' };
  }

  private async verifyResult(
    read: PolledRead,
    result: ReadResult,
    context: ReadContext,
  ): Promise<ReadOutcome> {
    const { writeCount } = context;
    const wordsResult = await this.verifyWords(read, result, context);
    const gapResult = await this.gapVerifier.verifyResult(read, wordsResult, (range) =>
      this.link.sendCheckRead(getTableRange(read, range), context),
    );
    // A write between the reads of a check can outdate result, but not a pair that was read in its place.
    const isOutdated = context.writeCount > writeCount && wordsResult === result;
    return gapResult === null || isOutdated
      ? { status: 'replanned' }
      : { status: 'finished', result: gapResult };
  }

  private verifyWords(
    read: PolledRead,
    result: ReadResult,
    context: ReadContext,
  ): Promise<ReadResult> {
    return this.singleReadVerifier.verifyResult(getTableRange(read), result, {
      profile: context.profile,
      slaveId: this.link.slaveId,
      sendRead: (range) => this.link.sendRead(range, context, true),
    });
  }

  /**
   * Resolves to true if it finds a range of read that the slave rejects twice, with an answer in
   * between. Trial values are not published: some meters answer a one-register read with a constant.
   */
  private async searchRejection(read: PolledRead, context: ReadContext): Promise<boolean> {
    const planner = this.getPlanner(read.table);
    const startMs = this.clock.getMonotonicMs();
    const rejection = await locateRejection(read.parts, async (range) => {
      const trialResult = await this.link.sendRead(getTableRange(read, range), context, true);
      if (trialResult.status === 'ok') {
        planner.recordAcceptance(read, range);
      }
      return isPossibleRejection(trialResult);
    });
    const result = (await this.link.sendControlRead(context))
      ? await this.link.sendUncountedRead(getTableRange(read, rejection), context)
      : null;
    const nowMs = this.clock.getMonotonicMs();
    context.searchTimeMs -= nowMs - startMs;
    if (result === null) {
      return false;
    }
    this.link.countResult(result, rejection.cause !== 'value');
    if (isPossibleRejection(result)) {
      planner.addRejection(read, rejection, result, nowMs);
      this.ignoredReadSchedule.postponeRetries(nowMs);
    }
    return isPossibleRejection(result);
  }

  /** Sends at most one of reads. The others keep their failure. */
  private async retryIgnoredReads(reads: PolledRead[], context: ReadContext): Promise<void> {
    const { clock, ignoredReadSchedule: schedule } = this;
    const retriedRead = schedule.selectRetry(reads, clock.getMonotonicMs());
    for (const read of reads) {
      const knownResult = read === retriedRead ? null : read.knownRejection;
      const result = knownResult ?? (await this.link.sendRead(getTableRange(read), context));
      if (result.status === 'ok') {
        this.getPlanner(read.table).recordAcceptance(read);
        schedule.removeRead(read);
      } else if (read === retriedRead) {
        this.getPlanner(read.table).recordRejection(read, result);
        schedule.recordFailedRetry(read, clock.getMonotonicMs());
      }
      context.publishResult(read, await this.verifyWords(read, result, context));
    }
  }

  private getPlanner({ fc }: PolledTable): TablePlanner {
    return (this.planners[fc] ??= new TablePlanner());
  }
}
