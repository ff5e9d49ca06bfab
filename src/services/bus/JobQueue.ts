import {
  createCancelledResult,
  type CancelledResult,
  type CancelReason,
} from '../../modbus/pdu/result';

export interface JobOptions {
  signal?: AbortSignal;
  /** The default is false. */
  runsInBackground?: () => boolean;
}

interface Job extends JobOptions {
  run(): Promise<void>;
  cancel(reason: CancelReason): void;
}

/**
 * Runs one job at a time, first in, first out. Cancellation removes a waiting job at once. The
 * current job goes on, and finds the reason through getCancelReason.
 */
export class JobQueue {
  private currentJob: Job | undefined;
  private waitingJobs: Job[] = [];

  constructor(private readonly onCurrentJobCancelled: () => void) {}

  addJob<Result>(
    { signal, runsInBackground }: JobOptions,
    runJob: (getCancelReason: () => CancelReason | null) => Promise<Result>,
  ): Promise<Result | CancelledResult> {
    return new Promise((resolve, reject) => {
      let cancelReason: CancelReason | null = null;
      const abortJob = (): void => job.cancel('aborted');
      const job: Job = {
        runsInBackground,
        run: async () => {
          await runJob(() => cancelReason).then(resolve, reject);
          signal?.removeEventListener('abort', abortJob);
        },
        cancel: (reason) => {
          cancelReason ??= reason;
          if (job === this.currentJob) {
            this.onCurrentJobCancelled();
          } else {
            signal?.removeEventListener('abort', abortJob);
            this.waitingJobs = this.waitingJobs.filter((other) => other !== job);
            resolve(createCancelledResult(reason, false));
          }
        },
      };
      signal?.addEventListener('abort', abortJob);
      this.waitingJobs.push(job);
      if (this.currentJob === undefined) {
        void this.runJobs();
      }
    });
  }

  cancelJobs(reason: CancelReason): void {
    for (const job of [this.currentJob, ...this.waitingJobs]) {
      if (reason !== 'background' || !job?.runsInBackground?.()) {
        job?.cancel(reason);
      }
    }
  }

  private async runJobs(): Promise<void> {
    while ((this.currentJob = this.waitingJobs.shift())) {
      await this.currentJob.run();
    }
  }
}
