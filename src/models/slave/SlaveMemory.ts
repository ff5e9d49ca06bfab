import { getEndAddress, listAddresses, type SlaveRange } from '../../modbus/pdu/addressRange';
import { getSlaveRange, listSlaveIds, type Profile } from '../schema/profile';
import { supportsWriting, type RegisterDef } from '../schema/register';
import type { ValueLocation } from '../schema/slaveValues';
import { createSample, type RegisterSample } from '../values/registerSample';

interface MemoryTable {
  /** The lowest listed address, and the first address after the highest. */
  startAddress: number;
  endAddress: number;
  /** A word, or 0 or 1, by address. An address that has never been set is absent. */
  words: Map<number, number>;
  writableAddresses: Set<number>;
  /** The registers whose value or exponent is at each address. */
  registersByAddress: Map<number, RegisterDef[]>;
}

/**
 * The four tables of each slave of a profile. They hold words, so registers that overlap, such as
 * bit fields, always agree, and a master can write a part of a value.
 */
export class SlaveMemory {
  readonly slaveIds: number[];
  /** The slaves for which the profile states what is writable. The others accept any listed address. */
  readonly restrictedSlaveIds: ReadonlySet<number>;

  private readonly tables = new Map<string, MemoryTable>();
  private readonly changedRegisters = new Set<RegisterDef>();

  constructor(
    readonly profile: Profile,
    private readonly onChange?: () => void,
  ) {
    this.slaveIds = listSlaveIds(profile);
    const writableRegisters = profile.registers.filter(({ isWritable }) => isWritable);
    this.restrictedSlaveIds = new Set(listSlaveIds({ ...profile, registers: writableRegisters }));
    for (const register of profile.registers) {
      const range = getSlaveRange(profile, register);
      const isUnrestricted = !this.restrictedSlaveIds.has(range.slaveId);
      // A profile cannot mark text as writable, so the missing mark says nothing about it.
      this.addRange(
        register,
        range,
        isUnrestricted || register.isWritable || !supportsWriting(register),
      );
      if (register.scaleFactorAddress !== null) {
        this.addRange(
          register,
          { ...range, address: register.scaleFactorAddress, quantity: 1 },
          isUnrestricted,
        );
      }
    }
  }

  /** Masters read in blocks, so unlisted addresses between listed ones are readable. */
  isReadable(range: SlaveRange): boolean {
    const { startAddress, endAddress } = this.getTable(range);
    return range.address >= startAddress && getEndAddress(range) <= endAddress;
  }

  isWritable(range: SlaveRange): boolean {
    const { writableAddresses } = this.getTable(range);
    return listAddresses(range).every((address) => writableAddresses.has(address));
  }

  readWords(range: SlaveRange): number[] {
    const { words } = this.getTable(range);
    return listAddresses(range).map((address) => words.get(address) ?? 0);
  }

  /** Skips unlisted addresses, which read as zero. */
  writeWords(start: Omit<SlaveRange, 'quantity'>, newWords: readonly number[]): void {
    const { words, registersByAddress } = this.getTable(start);
    if (newWords.some((word, index) => word !== words.get(start.address + index))) {
      newWords.forEach((word, index) => {
        const address = start.address + index;
        const registers = registersByAddress.get(address);
        if (registers) {
          words.set(address, word);
          registers.forEach((register) => this.changedRegisters.add(register));
        }
      });
      this.onChange?.();
    }
  }

  /** Returns the registers whose words or exponent were written since the previous call. */
  takeChangedRegisters(): RegisterDef[] {
    const registers = [...this.changedRegisters];
    this.changedRegisters.clear();
    return registers;
  }

  /** False while register reads as zero only because nothing has set it. */
  hasValue(register: RegisterDef): boolean {
    const range = getSlaveRange(this.profile, register);
    const { words } = this.getTable(range);
    return listAddresses(range).some((address) => words.has(address));
  }

  getSample(register: RegisterDef): RegisterSample {
    const range = getSlaveRange(this.profile, register);
    const address = register.scaleFactorAddress;
    const exponentWord = address === null ? null : (this.getTable(range).words.get(address) ?? 0);
    return createSample(this.readWords(range), exponentWord);
  }

  setSample(location: ValueLocation, { raw, exponent }: RegisterSample): void {
    const { fc, address, scaleFactorAddress } = location;
    const slaveId = location.slaveId ?? this.profile.slaveId;
    this.writeWords({ slaveId, fc, address }, raw);
    if (scaleFactorAddress !== null && exponent !== undefined) {
      this.writeWords({ slaveId, fc, address: scaleFactorAddress }, [exponent & 0xffff]);
    }
  }

  private getTable({ slaveId, fc }: Pick<SlaveRange, 'slaveId' | 'fc'>): MemoryTable {
    return (
      this.tables.get(`${slaveId}:${fc}`) ?? {
        startAddress: Infinity,
        endAddress: -Infinity,
        words: new Map(),
        writableAddresses: new Set(),
        registersByAddress: new Map(),
      }
    );
  }

  private addRange(register: RegisterDef, range: SlaveRange, isWritable: boolean): void {
    const table = this.getTable(range);
    table.startAddress = Math.min(table.startAddress, range.address);
    table.endAddress = Math.max(table.endAddress, getEndAddress(range));
    for (const address of listAddresses(range)) {
      const otherRegisters = table.registersByAddress.get(address) ?? [];
      table.registersByAddress.set(address, [...otherRegisters, register]);
      if (isWritable) {
        table.writableAddresses.add(address);
      }
    }
    this.tables.set(`${range.slaveId}:${range.fc}`, table);
  }
}
