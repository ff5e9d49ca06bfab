import type { AppLifecycle } from '../AppLifecycle';

type Cleanup = () => void;

/**
 * Runs start, waits until it calls resolve or reject or until signal aborts, and then runs the
 * cleanup function that start returned. An abort is not an error; an earlier one skips start.
 */
export async function waitForCompletion(
  signal: AbortSignal,
  start: (resolve: () => void, reject: (error: unknown) => void) => Cleanup,
): Promise<void> {
  if (signal.aborted) return;
  const cleanups: Cleanup[] = [];
  try {
    await new Promise<void>((resolve, reject) => {
      const complete = (): void => resolve();
      signal.addEventListener('abort', complete);
      cleanups.push(() => signal.removeEventListener('abort', complete), start(complete, reject));
    });
  } finally {
    for (const cleanup of cleanups) cleanup();
  }
}

export function waitForForeground(
  lifecycle: AppLifecycle,
  signal = new AbortController().signal,
): Promise<void> {
  return waitForCompletion(signal, (resolve) => {
    if (lifecycle.isInForeground()) resolve();
    return lifecycle.on('foreground', resolve);
  });
}
