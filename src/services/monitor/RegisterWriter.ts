import { isPossibleRefusal } from '../../modbus/pdu/readResult';
import { createSampleReading, getDisplayedReading } from '../../models/monitor/reading';
import {
  classifyWrite,
  findRegistersWithSameSample,
  haveSameValue,
  type RegisterWrite,
  type SampleResult,
  type WriteResult,
} from '../../models/monitor/registerWrite';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import type { RegisterSample } from '../../models/values/registerSample';
import type { BusServices } from '../BusServices';
import type { ReadingFeed } from '../readings/ReadingFeed';
import { Store, type ReadableStore } from '../Store';
import { waitForDelay } from '../timers';
import { readSample, transmitWrite } from './registerRequests';

/** Some devices take a second to apply a write, and are busy or return the old value until then. */
const READ_BACK_DURATION_MS = 2000;
const READ_BACK_INTERVAL_MS = 250;

function getSendOptions({ timeoutMs, requestGapMs }: Profile): {
  timeoutMs: number;
  gapMs: number;
} {
  return { timeoutMs, gapMs: requestGapMs };
}

/** Writes one register once, and reads it back. Its profile need not be polled, or even saved. */
export class RegisterWriter {
  private readonly store = new Store<RegisterWrite[]>([]);
  /** The transmitted writes to the feed's profile since polling last started, oldest first. */
  readonly writes: ReadableStore<RegisterWrite[]> = this.store;

  constructor(
    private readonly services: Pick<BusServices, 'clock' | 'requestQueue'>,
    private readonly feed: ReadingFeed,
  ) {
    feed.on('start', () => this.store.setState([]));
  }

  /** Reads register and its exponent once. If Monitor shows profile, it shows the new value too. */
  async readRegister(
    profile: Profile,
    register: RegisterDef,
    signal?: AbortSignal,
  ): Promise<SampleResult> {
    const options = { ...getSendOptions(profile), signal };
    const result = await readSample(
      (request) => this.services.requestQueue.send(request, options),
      profile,
      register,
    );
    if (
      result.status === 'ok' &&
      register.readMode !== 'never' &&
      this.feed.getProfile() === profile
    ) {
      const ts = this.services.clock.getEpochMs();
      this.feed.addReadings(
        findRegistersWithSameSample(profile, register).map((other) =>
          createSampleReading(other, result.sample, ts),
        ),
      );
    }
    return result;
  }

  /**
   * valueText is a number in the register's unit, as parseWriteInput takes it. signal prevents the
   * transmission of the write; one that was transmitted is still read back. For a write that can change
   * the slave ID or the serial settings, locateDevice resolves to the profile that reaches the
   * device afterwards, or to null if it is not found.
   */
  async writeRegister(
    profile: Profile,
    register: RegisterDef,
    valueText: string,
    signal?: AbortSignal,
    locateDevice = async (): Promise<Profile | null> => profile,
  ): Promise<WriteResult> {
    if (!register.isWritable) {
      throw new TypeError(`register ${register.id} must have isWritable=true`);
    }
    const { clock, requestQueue } = this.services;
    const ts = clock.getEpochMs();
    const displayedSample = this.getDisplayedSample(profile, register);
    const transmission = await requestQueue.runTransaction(
      (send) => transmitWrite(send, profile, register, valueText),
      { ...getSendOptions(profile), signal },
    );
    if ('status' in transmission) {
      return { outcome: 'cancelled', result: transmission };
    }
    if ('outcome' in transmission) {
      return transmission;
    }

    const { result, newSample } = transmission;
    const isRejectedOrCancelled = result.status === 'exception' || result.status === 'cancelled';
    const locatedProfile = isRejectedOrCancelled ? null : await locateDevice();
    const readBack =
      locatedProfile !== null && register.readMode !== 'never'
        ? await this.readUntilEqual(locatedProfile, register, newSample)
        : null;
    const oldSample = transmission.oldSample ?? displayedSample;
    const details = { ...transmission, register, ts, oldSample, readBack };
    const write = { ...details, outcome: classifyWrite(details) };
    if (this.isFeedProfile(profile)) {
      this.store.setState([...this.store.getState(), write]);
    }
    return write;
  }

  /** Returns the first read that gives expectedSample or cannot succeed later, or else the last one. */
  private async readUntilEqual(
    profile: Profile,
    register: RegisterDef,
    expectedSample: RegisterSample,
  ): Promise<SampleResult> {
    const { clock } = this.services;
    const deadlineMs = clock.getMonotonicMs() + READ_BACK_DURATION_MS;
    for (;;) {
      const result = await this.readRegister(profile, register);
      const isFinal =
        result.status === 'ok'
          ? haveSameValue(register, expectedSample, result.sample)
          : result.status === 'cancelled' ||
            (result.status === 'exception' && isPossibleRefusal(result));
      if (isFinal || register.role === 'command' || clock.getMonotonicMs() >= deadlineMs) {
        return result;
      }
      await waitForDelay(clock, READ_BACK_INTERVAL_MS);
    }
  }

  private getDisplayedSample(profile: Profile, { id }: RegisterDef): RegisterSample | null {
    const reading = this.isFeedProfile(profile)
      ? getDisplayedReading(this.feed.readings.getEntry(id).reading)
      : undefined;
    return reading ? { raw: reading.raw, exponent: reading.exponent } : null;
  }

  private isFeedProfile({ id }: Profile): boolean {
    return this.feed.getState().profileId === id;
  }
}
