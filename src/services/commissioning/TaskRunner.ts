import type { TaskFailure, TaskStopReason } from '../../models/commissioning/taskFailure';
import { hasBusConfig } from '../../models/connection/connectionState';
import type { Readings } from '../../models/monitor/reading';
import type { Profile } from '../../models/schema/profile';
import { isReadableRegister, type RegisterDef } from '../../models/schema/register';
import type { BusConfig } from '../../models/schema/serialConfig';
import type { MonitorServices } from '../BusServices';
import { ProfileReader } from '../monitor/ProfileReader';
import type { ReadObserver } from '../readings/readObserver';

/**
 * Runs one commissioning task at a time. The background, any interruption of the queue and an edit
 * of the task's profile abort signal, so a task never resumes by itself.
 */
export class TaskRunner {
  private controller = new AbortController();
  private stopReason: TaskStopReason = 'aborted';
  private completion: Promise<unknown> | null = null;
  private isSettingConfig = false;

  constructor(private readonly services: MonitorServices) {}

  get signal(): AbortSignal {
    return this.controller.signal;
  }

  isRunning(): boolean {
    return this.completion !== null;
  }

  /** The caller must check isRunning first. */
  runTask<Result>(profile: Profile, runSteps: () => Promise<Result>): Promise<Result> {
    const { requestQueue, lifecycle, savedData } = this.services;
    const checkProfile = (): void => {
      if (!savedData.profiles.getState().includes(profile)) {
        void this.stop('profileChanged');
      }
    };
    this.controller = new AbortController();
    checkProfile();
    const subscriptions = [
      savedData.profiles.subscribe(checkProfile),
      lifecycle.on('background', () => void this.stop('background')),
      requestQueue.on('interrupted', (reason) => {
        // The queue reports any change of the serial settings as aborted, the task's own too.
        if (reason !== 'aborted' || !this.isSettingConfig) {
          void this.stop(reason);
        }
      }),
    ];
    const completion = runSteps().finally(() => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.completion = null;
    });
    this.completion = completion;
    return completion;
  }

  /** Resolves once the task has ended. The first reason is kept. */
  async stop(reason: TaskStopReason = 'aborted'): Promise<void> {
    if (!this.signal.aborted) {
      this.stopReason = reason;
      this.controller.abort();
    }
    await this.completion;
  }

  findStopFailure(): TaskFailure | null {
    return this.signal.aborted ? { cause: 'stopped', reason: this.stopReason } : null;
  }

  /** The readings are complete unless signal is aborted afterwards. progress runs from 0 to 1. */
  async readRegisters(
    device: Profile,
    registers: RegisterDef[],
    onProgress?: (progress: number) => void,
    countResult?: ReadObserver['countResult'],
  ): Promise<Readings> {
    const expectedCount = registers.filter(isReadableRegister).length;
    const readIds = new Set<string>();
    const reader = new ProfileReader(this.services, device, {
      countResult,
      addReadings: (readings) => {
        readings.forEach(({ registerId }) => readIds.add(registerId));
        onProgress?.(readIds.size / expectedCount);
      },
    });
    const readings = await reader.readRegisters(registers, this.signal);
    if (readings.size < expectedCount) {
      // A bus that was unavailable before the task started raises no event.
      void this.stop(this.services.connection.isConnected() ? 'aborted' : 'disconnected');
    }
    return readings;
  }

  /** Changes the adapter's settings unless the task has stopped. A rejection stops it. */
  async setConfig(config: BusConfig): Promise<void> {
    const { connection } = this.services;
    if (this.signal.aborted || hasBusConfig(connection.getState(), config)) {
      return;
    }
    this.isSettingConfig = true;
    const isAccepted = await connection.setConfig(config);
    this.isSettingConfig = false;
    if (!isAccepted) {
      void this.stop('configRejected');
    }
  }
}
