import { EventList } from '../events/EventList';
import { POLL_INTERVAL_RANGE_MS } from '../schema/profile';
import type { RecordingColumn, RecordingSummary } from './recordingSummary';

/** An empty row marks a pause if the next row is later than this many of the usual intervals. */
const PAUSE_INTERVAL_COUNT = 2;

export type DerivedEvents = Pick<RecordingSummary, 'events' | 'unreadSlaveIds'>;

interface Row {
  timeMs: number;
  /** For each slave, whether any of its cells has a value. */
  hasValues: boolean[];
}

/**
 * Derives events for a recording that has none stored, such as one of format 1. A slave has an outage
 * while all its cells are empty. The recorder of format 1 paused only in the background.
 */
export class RowEventDetector {
  private readonly eventList: EventList;
  private readonly slaves: { slaveId: number | null; cellIndices: number[]; isInOutage: boolean }[];
  /** Only the next row shows whether an empty row is a failed cycle or the mark of a pause. */
  private pendingRow: Row | null = null;
  /**
   * The longest time between rows since the last two that both had values, so it includes the
   * timeouts of a failed cycle. It is null at the start and after a pause.
   */
  private intervalMs: number | null = null;
  /** True once a row that is not the mark of a pause has been applied. */
  private hasCycle = false;

  constructor(columns: RecordingColumn[], startMs: number) {
    this.eventList = new EventList(startMs);
    this.slaves = [...new Set(columns.map(({ slaveId }) => slaveId))].map((slaveId) => ({
      slaveId,
      cellIndices: columns.flatMap((column, index) =>
        column.slaveId === slaveId ? index + 1 : [],
      ),
      isInOutage: false,
    }));
  }

  /** cells starts with the time. */
  addRow(timeMs: number, cells: string[]): void {
    const hasValue = (index: number): boolean => Boolean(cells[index]);
    const hasValues = this.slaves.map(({ cellIndices }) => cellIndices.some(hasValue));
    const previous = this.pendingRow;
    this.pendingRow = { timeMs, hasValues };
    if (previous === null) {
      return;
    }
    const gapMs = timeMs - previous.timeMs;
    const wasEmpty = !previous.hasValues.includes(true);
    const isEmpty = !hasValues.includes(true);
    if (wasEmpty && gapMs > PAUSE_INTERVAL_COUNT * this.estimateMaxCycleMs(isEmpty)) {
      this.addPause(previous.timeMs, timeMs);
      this.intervalMs = null;
      return;
    }
    this.addCycle(previous);
    this.intervalMs = wasEmpty || isEmpty ? Math.max(this.intervalMs ?? 0, gapMs) : gapMs;
  }

  /** Call it once, after the last row. */
  finishEvents(): DerivedEvents {
    // A last row that is empty may be the mark of a pause, so it starts no outage.
    if (this.pendingRow?.hasValues.includes(true)) {
      this.addCycle(this.pendingRow);
    }
    return {
      events: this.eventList.getEvents(),
      unreadSlaveIds: this.hasCycle ? [] : this.slaves.map(({ slaveId }) => slaveId),
    };
  }

  /** A cycle without values may have had more timeouts than any cycle before it. */
  private estimateMaxCycleMs(isEmpty: boolean): number {
    return isEmpty || this.intervalMs === null
      ? Math.max(this.intervalMs ?? 0, POLL_INTERVAL_RANGE_MS.max)
      : this.intervalMs;
  }

  private addCycle(row: Row): void {
    this.applyRow(row, 'ended');
    this.hasCycle = true;
  }

  private addPause(startMs: number, endMs: number): void {
    const details = { kind: 'pause', reason: 'background' } as const;
    this.applyRow({ timeMs: startMs, hasValues: this.slaves.map(() => true) }, 'interrupted');
    this.eventList.applyChange({ phase: 'started', details }, startMs);
    this.eventList.applyChange({ phase: 'ended', details }, endMs);
  }

  private applyRow({ timeMs, hasValues }: Row, closingPhase: 'ended' | 'interrupted'): void {
    const isContinuation = this.intervalMs === null;
    const cause = this.hasCycle ? 'emptyCells' : 'emptyFromStart';
    this.slaves.forEach((slave, index) => {
      const isInOutage = !hasValues[index];
      if (isInOutage !== slave.isInOutage) {
        slave.isInOutage = isInOutage;
        const details = { kind: 'outage', slaveId: slave.slaveId, cause } as const;
        this.eventList.applyChange(
          { phase: isInOutage ? 'started' : closingPhase, details, isContinuation },
          timeMs,
        );
      }
    });
  }
}
