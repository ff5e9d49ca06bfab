import type { ReadResult } from '../../modbus/pdu/readResult';
import {
  createPolledTables,
  getListedAddressKeys,
  groupRegistersBySlave,
  restrictsRead,
  type PolledTable,
  type SlaveRegisters,
} from '../../models/monitor/pollPlan';
import { createReadBatch, type ReadBatch } from '../../models/monitor/pollSchedule';
import { createReading, type RegisterReading } from '../../models/monitor/reading';
import type { SlaveHealth } from '../../models/monitor/slaveHealth';
import { findWrittenRegisters } from '../../models/profiles/registerOverlap';
import type { Profile } from '../../models/schema/profile';
import { isReadableRegister, type RegisterDef } from '../../models/schema/register';
import { getSendOptions, type SendOptions } from '../bus/sendOptions';
import type { MonitorServices } from '../BusServices';
import type { ReadObserver } from '../readings/readObserver';
import { GapVerifier } from './GapVerifier';
import { ReadingAssembler, type KnownExponent } from './ReadingAssembler';
import { SingleReadVerifier } from './SingleReadVerifier';
import { ReadInterruptedError, SlaveLink } from './SlaveLink';
import { SlaveReader, type ReadContext } from './SlaveReader';

/** Each pass reads a value or its exponent again. This many allow for a first read and one change. */
const MAX_PASS_COUNT = 5;

function ignoreInterruption(error: unknown): void {
  if (!(error instanceof ReadInterruptedError)) {
    throw error;
  }
}

/**
 * Reads any registers of a profile in the fewest requests, and remembers what each slave accepts.
 * The profile need not be saved, and several readers can use the bus at the same time.
 */
export class ProfileReader {
  private readonly slaveReaders = new Map<number, SlaveReader>();
  private readonly knownExponents = new Map<string, KnownExponent>();
  private listedAddressKeys: ReadonlySet<string>;

  constructor(
    private readonly services: MonitorServices,
    private profile: Profile,
    private readonly observer: ReadObserver = {},
  ) {
    this.listedAddressKeys = getListedAddressKeys(profile);
  }

  /** Takes an edited profile. Later reads must use its registers, which are compared by identity. */
  setProfile(profile: Profile): void {
    if (profile === this.profile) {
      return;
    }
    const { timeoutMs, requestGapMs } = this.profile;
    if (profile.timeoutMs !== timeoutMs || profile.requestGapMs !== requestGapMs) {
      // What seemed to be rejected by silence may be answered now.
      this.slaveReaders.clear();
    } else {
      this.slaveReaders.forEach(({ link }) =>
        link.clearControlRead((range) => restrictsRead(this.profile, profile, range)),
      );
    }
    this.profile = profile;
    this.listedAddressKeys = getListedAddressKeys(profile);
  }

  getHealth(slaveId: number): SlaveHealth {
    return this.slaveReaders.get(slaveId)?.link.getHealth() ?? { status: 'unknown' };
  }

  /** Divides registers by the requests that would read their values. */
  planBatches(registers: RegisterDef[]): ReadBatch[] {
    return groupRegistersBySlave(this.profile, registers).flatMap((slave) => {
      const reader = this.getOrCreateSlaveReader(slave.slaveId);
      return this.createTables(slave)
        .flatMap((table) => reader.planReads(table))
        .map((read) => createReadBatch(read, reader.estimateDurationMs(read)));
    });
  }

  /**
   * Resolves to a fresh reading, by register ID, for each of registers whose readMode is not
   * never; to fewer if signal aborts or the bus becomes unavailable. Once the searches for what a slave
   * rejects have taken searchTimeMs, a rejected read fails all its registers.
   */
  async readRegisters(
    registers: RegisterDef[],
    signal?: AbortSignal,
    searchTimeMs = Infinity,
  ): Promise<Map<string, RegisterReading>> {
    const readings = new Map<string, RegisterReading>();
    const publishReadings = (newReadings: RegisterReading[]): void => {
      if (!signal?.aborted) {
        newReadings.forEach((reading) => readings.set(reading.registerId, reading));
        this.observer.addReadings?.(newReadings);
      }
    };
    const options = { ...getSendOptions(this.profile, signal), searchTimeMs };
    const slaves = groupRegistersBySlave(this.profile, registers.filter(isReadableRegister));
    try {
      for (const slave of slaves) {
        await this.readSlave(slave, options, publishReadings);
      }
    } catch (error) {
      ignoreInterruption(error);
    }
    return readings;
  }

  /** Updates the health of an unresponsive slave, at the cost of one request. */
  async probeSlave(slave: SlaveRegisters, signal: AbortSignal): Promise<void> {
    const ranges = this.createTables(slave).flatMap(({ fc, values }) =>
      values.map(({ address, quantity }) => ({ fc, address, quantity })),
    );
    const { link } = this.getOrCreateSlaveReader(slave.slaveId);
    await link.sendProbe(ranges, getSendOptions(this.profile, signal)).catch(ignoreInterruption);
  }

  private async readSlave(
    slave: SlaveRegisters,
    options: SendOptions & Pick<ReadContext, 'searchTimeMs'>,
    publishReadings: (readings: RegisterReading[]) => void,
  ): Promise<void> {
    const { clock, requestQueue } = this.services;
    const assembler = new ReadingAssembler(slave.registers, this.knownExponents);
    const context: ReadContext = {
      ...options,
      profile: this.profile,
      writeCount: 0,
      publishResult: ({ values, address }, result) =>
        publishReadings(assembler.addResult(values, address, result, clock.getEpochMs())),
      publishFirstFailure: ({ values }, failure) =>
        publishReadings(
          values.map(({ register }) => createReading(register, 0, failure, clock.getEpochMs())),
        ),
    };
    const unsubscribe = requestQueue.on('result', (request) => {
      const registers = findWrittenRegisters(context.profile, request);
      context.writeCount += registers.length > 0 ? 1 : 0;
      assembler.discardValues(registers);
    });
    const silence = await this.readTables(slave, assembler, context).finally(unsubscribe);
    const ts = clock.getEpochMs();
    publishReadings(
      silence
        ? assembler.createRemainingFailures(silence, ts)
        : assembler.createUnconfirmedReadings(ts),
    );
  }

  /** Reads what assembler needs. Resolves to null, or to the failure that shows that the slave is silent. */
  private async readTables(
    slave: SlaveRegisters,
    assembler: ReadingAssembler,
    context: ReadContext,
  ): Promise<ReadResult | null> {
    const reader = this.getOrCreateSlaveReader(slave.slaveId);
    const allTables = this.createTables(slave);
    let tables = allTables;
    for (let pass = 0; pass < MAX_PASS_COUNT && tables.length > 0; pass++) {
      for (const table of tables) {
        const silence = await reader.readTable(table, context);
        if (silence !== null) {
          return silence;
        }
      }
      tables = allTables
        .map((table) => ({
          ...table,
          values: table.values.filter((value) => assembler.needsRead(value)),
        }))
        .filter(({ values }) => values.length > 0);
    }
    return null;
  }

  private createTables(slave: SlaveRegisters): PolledTable[] {
    const { connection, savedData } = this.services;
    const { interFrameMs } = savedData.settings.getState();
    const timing = { ...connection.getTiming(), interFrameMs };
    return createPolledTables(this.profile, slave, timing, this.listedAddressKeys);
  }

  private getOrCreateSlaveReader(slaveId: number): SlaveReader {
    const { services, observer } = this;
    let reader = this.slaveReaders.get(slaveId);
    if (reader === undefined) {
      reader = new SlaveReader(
        new SlaveLink(services, slaveId, observer),
        services.clock,
        new GapVerifier(services.clock, () => observer.reportGapMismatch?.(slaveId)),
        new SingleReadVerifier(() => observer.reportConstantResponse?.(slaveId)),
      );
      this.slaveReaders.set(slaveId, reader);
      observer.clearGapMismatch?.(slaveId);
    }
    return reader;
  }
}
