const SILENT_MISS_COUNT = 3;
/** A master makes at most this many attempts at one read before it sends another. */
const MAX_ATTEMPT_COUNT = 10;
/** A master that scans addresses sends an unbounded number of different ranges. */
const MAX_KEPT_KEY_COUNT = 200;

/** Another master's consecutive unanswered reads of one slave. */
export class MissedReads {
  private unexpectedMissCount = 0;
  private rangeKeys: string[] = [];

  /**
   * Returns true if the slave is silent. A slave that is there may ignore a range that it does not
   * have, so a read that mayBeIgnored shows silence only once it is repeated beyond any retries.
   */
  addMiss(rangeKey: string, mayBeIgnored: boolean): boolean {
    this.unexpectedMissCount += mayBeIgnored ? 0 : 1;
    this.rangeKeys = [...this.rangeKeys, rangeKey].slice(-MAX_KEPT_KEY_COUNT);
    return (
      this.unexpectedMissCount >= SILENT_MISS_COUNT ||
      this.rangeKeys.filter((key) => key === rangeKey).length > MAX_ATTEMPT_COUNT
    );
  }
}
