/** A lag is ruled out at this score. Values that are only noise reach it in about 1 of 2,000 series. */
const RULED_OUT_SCORE = 12;
/** A response that resembles the wrong read outweighs four that resemble the right one. */
const STRONG_WEIGHT = 4;

/** An unanswered request from before the master's latest one. */
interface EarlierRequest {
  sentAtMs: number;
  fitsResponse: boolean;
  /** Positive if the response is more like this request's last values than the latest request's; negative if less. */
  resemblance: number;
}

/**
 * After an unanswered request, a slave has either lost that response or lags behind the master. This
 * scores the evidence against each lag, over one series of requests that each got one response. Index 0
 * stands for a lag of one request. Time alone is no evidence, because a slave can lag indefinitely.
 */
export class LagEvidence {
  /** spanMs is the time from the request at that lag to the latest one. */
  private lags: { score: number; spanMs: number }[] = [];
  private responseTimeMs: number | null = null;

  constructor(private readonly toleranceMs: number) {}

  isRuledOut(lagIndex: number): boolean {
    return this.lags[lagIndex]?.score === RULED_OUT_SCORE;
  }

  /** sentAtMs is that of the latest request. earlierRequests are newest first. */
  addResponse(sentAtMs: number, responseTimeMs: number, earlierRequests: EarlierRequest[]): void {
    const { toleranceMs } = this;
    const isSteady =
      Math.abs(responseTimeMs - (this.responseTimeMs ?? responseTimeMs)) <= toleranceMs;
    this.responseTimeMs = responseTimeMs;
    this.lags = earlierRequests.map((earlier, lagIndex) => {
      const spanMs = sentAtMs - earlier.sentAtMs;
      const previous = this.lags[lagIndex] ?? { score: 0, spanMs };
      // A slave with this lag would have responded during the master's longer pause.
      const hasIgnoredPause = isSteady && spanMs - previous.spanMs > 2 * toleranceMs;
      let score = previous.score;
      // Random delays look steady now and then, and those coincidences must not add up.
      if (!isSteady && !this.isRuledOut(lagIndex)) {
        score = Math.min(score, 0);
      }
      if (!earlier.fitsResponse) {
        score += STRONG_WEIGHT;
      } else if (earlier.resemblance > 0) {
        score -= STRONG_WEIGHT;
      } else if (hasIgnoredPause) {
        score += STRONG_WEIGHT;
      } else if (earlier.resemblance < 0) {
        score++;
      }
      return { score: Math.min(score, RULED_OUT_SCORE), spanMs };
    });
  }
}
