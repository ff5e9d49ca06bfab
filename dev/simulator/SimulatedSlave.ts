import type { Framing } from '../../src/modbus/framing/framing';
import { MAX_READ_REGISTER_COUNT } from '../../src/modbus/pdu/limits';
import type { ReadFunctionCode } from '../../src/modbus/pdu/request';
import type { SerialConfig } from '../../src/models/schema/serialConfig';
import { DataTable } from './DataTable';

export interface SlaveOptions {
  /** null: the slave answers at any serial settings. */
  serialConfig: SerialConfig | null;
  /** The slave ignores frames in the other framing. */
  framing: Framing;
  /** From the end of a request to the start of its response; at least one frame gap. */
  turnaroundMs: number;
  /** A longer register read gives exception 03. */
  maxReadCount: number;
  /** False: an unmapped address gives exception 02. True: it gives no response. */
  ignoresUnmappedAddresses: boolean;
  /** False: an unsupported function gives exception 01. True: it gives no response. */
  ignoresUnknownFunctions: boolean;
  /** False: the slave ignores requests while a response is pending. */
  queuesRequests: boolean;
  /** The slave ignores a request that starts less than this long after its last response. */
  minRequestGapMs: number;
  /** A read of several registers with an odd address or count gives exception 02. */
  requiresEvenAddressAndCount: boolean;
  /** If not null, every one-register read returns this value. */
  singleRegisterValue: number | null;
  /** FC43/14 objects, indexed by object ID. Without any, FC43 gives exception 01. */
  identification: string[];
  /** The data of the FC17 response. Without any, FC17 gives exception 01. */
  serverId: number[];
  /** When a written slave ID or serial setting takes effect. beforeResponse answers from the new ID. */
  linkChangeTime: 'beforeResponse' | 'afterResponse' | 'powerCycle';
}

const DEFAULT_OPTIONS: SlaveOptions = {
  serialConfig: null,
  framing: 'rtu',
  turnaroundMs: 10,
  maxReadCount: MAX_READ_REGISTER_COUNT,
  ignoresUnmappedAddresses: false,
  ignoresUnknownFunctions: false,
  queuesRequests: false,
  minRequestGapMs: 0,
  requiresEvenAddressAndCount: false,
  singleRegisterValue: null,
  identification: [],
  serverId: [],
  linkChangeTime: 'powerCycle',
};

/** The data and behaviour of one slave; every field may be changed while the bus runs. */
export class SimulatedSlave {
  readonly coils = new DataTable();
  readonly discreteInputs = new DataTable();
  readonly holdingRegisters = new DataTable();
  readonly inputRegisters = new DataTable();
  readonly options: SlaveOptions;
  /** While true, the slave neither executes nor answers requests. */
  isSilent = false;
  /** Decodes the registers that hold the slave ID and serial settings, if the slave has any. */
  getStoredLink?: () => Pick<SlaveOptions, 'serialConfig'> & { id: number };

  constructor(
    public id: number,
    options: Partial<SlaveOptions> = {},
  ) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
  }

  /** Starts to use the slave ID and serial settings in the registers, as a power cycle does. */
  applyStoredLink(): void {
    const link = this.getStoredLink?.();
    if (link) {
      this.id = link.id;
      this.options.serialConfig = link.serialConfig;
    }
  }

  getTable(fc: ReadFunctionCode): DataTable {
    return [this.coils, this.discreteInputs, this.holdingRegisters, this.inputRegisters][fc - 1];
  }
}
