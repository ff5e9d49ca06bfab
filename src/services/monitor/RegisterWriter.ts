import { wasTransmitted } from '../../modbus/pdu/result';
import { getLastGoodReading } from '../../models/monitor/reading';
import {
  createReadBackRequest,
  createWriteRequest,
  type RegisterWrite,
} from '../../models/monitor/registerWrite';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import type { BusServices } from '../BusServices';
import { Store, type ReadableStore } from '../Store';
import type { Poller } from './Poller';

/** Writes one register of a profile once, and reads it back. */
export class RegisterWriter {
  private readonly store = new Store<RegisterWrite[]>([]);
  /** The transmitted writes to the poller's profile since polling last started, oldest first. */
  readonly writes: ReadableStore<RegisterWrite[]> = this.store;

  constructor(
    private readonly services: Pick<BusServices, 'clock' | 'requestQueue'>,
    private readonly poller: Poller,
  ) {
    poller.on('start', () => this.store.setState([]));
  }

  /** signal prevents the transmission of the write; one that was transmitted is still read back. */
  async writeRegister(
    profile: Profile,
    register: RegisterDef,
    words: number[],
    signal?: AbortSignal,
  ): Promise<RegisterWrite> {
    if (!register.isWritable) {
      throw new TypeError(`register ${register.id} must have isWritable=true`);
    }
    const { clock, requestQueue } = this.services;
    const options = { timeoutMs: profile.timeoutMs, gapMs: profile.requestGapMs };
    const ts = clock.getEpochMs();
    const reading = this.isPollerProfile(profile)
      ? this.poller.readings.getEntry(register.id).reading
      : null;
    const oldWords = getLastGoodReading(reading)?.raw ?? null;

    const request = createWriteRequest(profile, register, words);
    const result = await requestQueue.send(request, { ...options, signal });
    const readBack =
      result.status === 'exception' || result.status === 'cancelled'
        ? null
        : await requestQueue.send(createReadBackRequest(register, request), options);
    if (readBack?.status === 'ok') {
      this.poller.publishReadBack(profile, register, readBack);
    }

    const write = { register, ts, oldWords, request, result, readBack };
    if (this.isPollerProfile(profile) && wasTransmitted(result)) {
      this.store.setState([...this.store.getState(), write]);
    }
    return write;
  }

  private isPollerProfile({ id }: Profile): boolean {
    return this.poller.getState().profile?.id === id;
  }
}
