import { isPossibleRejection } from '../../modbus/pdu/readResult';
import { isRejected } from '../../modbus/pdu/result';
import { getLiveValue, WRITE_SETTLING_TIME_MS } from '../../models/monitor/liveness';
import { createSampleReading, type RegisterReading } from '../../models/monitor/reading';
import {
  classifyWrite,
  findRegistersWithSameSample,
  haveSameValue,
  type RegisterWrite,
  type SampleResult,
  type WriteOrigin,
  type WriteResult,
} from '../../models/monitor/registerWrite';
import { getSlaveId, type Profile } from '../../models/schema/profile';
import { isReadableRegister, type RegisterDef } from '../../models/schema/register';
import type { RegisterSample } from '../../models/values/registerSample';
import type { WriteTarget } from '../../models/values/writeInput';
import { EventEmitter } from '../../platform/EventSource';
import { getSendOptions } from '../bus/sendOptions';
import type { BusServices } from '../BusServices';
import { SingleReadVerifier } from '../monitor/SingleReadVerifier';
import type { ReadingFeed } from '../readings/ReadingFeed';
import { waitForDelay } from '../timers';
import { readSample, type SlaveAccess } from './readSample';
import { transmitWrite } from './transmitWrite';

const READ_BACK_INTERVAL_MS = 250;
/** A reading stays live for minutes at a long poll interval, so an older one is read again before a write. */
const MAX_OLD_SAMPLE_AGE_MS = 3000;

/** profile reaches the written device until linkSignal aborts. */
interface ReadBackTarget {
  profile: Profile;
  linkSignal: AbortSignal;
}

/** What a write has shown about its slave, for the read-back. */
type WriteEvidence = Omit<SlaveAccess, 'send'>;

interface WriterEvents {
  /** A transmitted write has ended, with its read-back. */
  write(origin: WriteOrigin, write: RegisterWrite): void;
}

/** Writes one register once, and reads it back. Its profile need not be polled, or even saved. */
export class RegisterWriter extends EventEmitter<WriterEvents> {
  private nextWriteId = 0;
  /**
   * Aborted and replaced when the link closes or changes, after which a slave ID can belong to another
   * device, and when the user declines to send, after which the queue cancels every request with its signal.
   */
  private linkController = new AbortController();

  constructor(
    private readonly services: Pick<BusServices, 'clock' | 'requestQueue'>,
    private readonly feed: ReadingFeed,
  ) {
    super();
    services.requestQueue.on('interrupted', (reason) => {
      if (reason === 'disconnected' || reason === 'aborted' || reason === 'otherMaster') {
        this.linkController.abort();
        this.linkController = new AbortController();
      }
    });
  }

  /** Reads register and its exponent. If Monitor shows profile, it shows the new value too. */
  async readRegister(
    profile: Profile,
    register: RegisterDef,
    signal?: AbortSignal,
    evidence: WriteEvidence = { verifier: new SingleReadVerifier() },
  ): Promise<SampleResult> {
    const options = getSendOptions(profile, signal);
    const result = await readSample(
      { ...evidence, send: (request) => this.services.requestQueue.send(request, options) },
      profile,
      register,
    );
    if (
      result.status === 'ok' &&
      isReadableRegister(register) &&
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
    register: WriteTarget,
    valueText: string,
    signal?: AbortSignal,
    locateDevice?: () => Promise<Profile | null>,
  ): Promise<WriteResult> {
    if (!register.isWritable) {
      throw new TypeError(`register ${register.id} must have isWritable=true`);
    }
    const { clock, requestQueue } = this.services;
    const ts = clock.getEpochMs();
    const liveReading = this.findLiveReading(profile, register);
    const mayBeOutdated =
      liveReading !== null &&
      (register.readMode === 'once' || Math.abs(ts - liveReading.ts) > MAX_OLD_SAMPLE_AGE_MS);
    const initialTarget = this.createTarget(profile);
    const origin = { writeId: this.nextWriteId++, profile };
    const verifier = new SingleReadVerifier();
    const transmission = await requestQueue.runTransaction(
      (send) => transmitWrite({ send, verifier }, profile, register, valueText, mayBeOutdated),
      { ...getSendOptions(profile, signal), origin },
    );
    if ('status' in transmission) {
      return { outcome: 'cancelled', result: transmission };
    }
    if ('outcome' in transmission) {
      return transmission;
    }

    const { request, result, newSample } = transmission;
    const evidence = { verifier, acknowledgedWrite: result.status === 'ok' ? request : undefined };
    const isRejectedOrCancelled = isRejected(result) || result.status === 'cancelled';
    let target = isRejectedOrCancelled ? null : initialTarget;
    if (target !== null && locateDevice) {
      const locatedProfile = await locateDevice();
      target = locatedProfile && this.createTarget(locatedProfile);
    }
    const readBack =
      target !== null && isReadableRegister(register)
        ? await this.readUntilEqual(target, register, newSample, evidence)
        : null;
    const liveSample = liveReading && { raw: liveReading.raw, exponent: liveReading.exponent };
    const oldSample = transmission.oldSample ?? (mayBeOutdated ? null : liveSample);
    const details = { ...transmission, register, ts, oldSample, readBack };
    const write = { ...details, outcome: classifyWrite(details) };
    this.events.emit('write', origin, write);
    return write;
  }

  private createTarget(profile: Profile): ReadBackTarget {
    return { profile, linkSignal: this.linkController.signal };
  }

  /** Returns the first read that gives expectedSample or cannot succeed later, or else the last one. */
  private async readUntilEqual(
    { profile, linkSignal }: ReadBackTarget,
    register: RegisterDef,
    expectedSample: RegisterSample,
    evidence: WriteEvidence,
  ): Promise<SampleResult> {
    const { clock } = this.services;
    const deadlineMs = clock.getMonotonicMs() + WRITE_SETTLING_TIME_MS;
    for (;;) {
      const result = await this.readRegister(profile, register, linkSignal, evidence);
      const isFinal =
        result.status === 'ok'
          ? haveSameValue(register, expectedSample, result.sample)
          : result.status === 'cancelled' ||
            (result.status === 'exception' && isPossibleRejection(result));
      if (isFinal || register.role === 'command' || clock.getMonotonicMs() >= deadlineMs) {
        return result;
      }
      await waitForDelay(clock, READ_BACK_INTERVAL_MS, linkSignal);
    }
  }

  /** A reading that is not live, or is of another slave, says nothing about the value that a write replaces. */
  private findLiveReading(profile: Profile, register: RegisterDef): RegisterReading | null {
    const feedProfile = this.feed.getProfile();
    const feedRegister = feedProfile?.registers.find(({ id }) => id === register.id);
    const isSameRegister =
      feedProfile?.id === profile.id &&
      feedRegister !== undefined &&
      getSlaveId(feedProfile, feedRegister) === getSlaveId(profile, register);
    return isSameRegister ? getLiveValue(this.feed.readings.getEntry(register.id)) : null;
  }
}
