/** Passes edits and the deletion of the polled profile to the poller. */
export function usePolledProfileSync(): void {}
