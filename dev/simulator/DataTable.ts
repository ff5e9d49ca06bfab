interface MappedRange {
  firstAddress: number;
  lastAddress: number;
  isWritable: boolean;
  getValue(address: number, timeMs: number): number;
  /** Receives each value that a master writes, which is then not stored. */
  onWrite?(address: number, value: number): void;
}

/** One of a slave's four tables. A value is an unsigned 16-bit word, or 0 or 1 in a bit table. */
export class DataTable {
  /** The distance between the addresses of two consecutive values of a read; 2 if addresses count bytes. */
  addressStep = 1;
  /** Newest first, so that a later definition overrides an earlier one. */
  private readonly ranges: MappedRange[] = [];
  private readonly storedValues = new Map<number, number>();

  addRange(range: MappedRange): void {
    this.ranges.unshift(range);
  }

  addWritable(address: number, initialValues: number[], onWrite?: MappedRange['onWrite']): void {
    this.addValues(address, () => initialValues, { isWritable: true, onWrite });
  }

  /** getValues receives the same timeMs for every word of one read, so a value is never torn. */
  addReadOnly(address: number, getValues: (timeMs: number) => number[]): void {
    this.addValues(address, getValues, { isWritable: false });
  }

  /** Stores values as 16-bit two's complement. Also pins a moving value or maps a new address. */
  setValues(address: number, values: number[]): void {
    values.forEach((value, index) => this.storedValues.set(address + index, value & 0xffff));
  }

  /** Returns undefined for an unmapped address. */
  getValue(address: number, timeMs = 0): number | undefined {
    return this.storedValues.get(address) ?? this.findRange(address)?.getValue(address, timeMs);
  }

  /** Returns null if any address is unmapped. */
  getValues(address: number, count: number, timeMs = 0): number[] | null {
    const values = Array.from({ length: count }, (_, index) =>
      this.getValue(address + index * this.addressStep, timeMs),
    );
    return values.every((value) => value !== undefined) ? values : null;
  }

  /** Writes as a master does. Returns false, having written nothing, unless every address is writable. */
  writeValues(address: number, values: number[]): boolean {
    const isWritable = values.every((_, index) => this.findRange(address + index)?.isWritable);
    if (isWritable) {
      values.forEach((value, index) => this.writeValue(address + index, value));
    }
    return isWritable;
  }

  private writeValue(address: number, value: number): void {
    const range = this.findRange(address);
    if (range?.onWrite) {
      range.onWrite(address, value);
    } else {
      this.setValues(address, [value]);
    }
  }

  private addValues(
    firstAddress: number,
    getValues: (timeMs: number) => number[],
    access: Pick<MappedRange, 'isWritable' | 'onWrite'>,
  ): void {
    this.addRange({
      firstAddress,
      lastAddress: firstAddress + getValues(0).length - 1,
      ...access,
      getValue: (address, timeMs) => Math.round(getValues(timeMs)[address - firstAddress]) & 0xffff,
    });
  }

  private findRange(address: number): MappedRange | undefined {
    return this.ranges.find(
      (range) => range.firstAddress <= address && address <= range.lastAddress,
    );
  }
}
