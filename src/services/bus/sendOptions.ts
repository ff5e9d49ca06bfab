import type { Profile } from '../../models/schema/profile';

export interface SendOptions {
  /** Excludes the wire time. The default is the responseTimeoutMs setting. */
  timeoutMs?: number;
  /** The silence before the request, if it is longer than the interFrameMs setting. */
  gapMs?: number;
  /** Prevents transmission. A request that is already on the wire still gets its result. */
  signal?: AbortSignal;
  /**
   * Whether a read may take the late response to an identical read: a right value, but of uncertain
   * age. By default it does so only from a slave that ignores resynchronisation.
   */
  acceptsEarlierRead?: boolean;
}

/** Returns the options for a request to a slave of the profile. */
export function getSendOptions(
  { timeoutMs, requestGapMs }: Profile,
  signal?: AbortSignal,
): SendOptions {
  return { timeoutMs, gapMs: requestGapMs, signal };
}
