import { encodeRequestFrame, type Framing } from '../../src/modbus/framing/framing';
import type { ModbusRequest } from '../../src/modbus/pdu/request';
import type { SerialConfig } from '../../src/models/schema/serialConfig';
import type { Clock } from '../../src/platform/Clock';
import type { SimulatedBus } from './SimulatedBus';
import { startInterval } from './startInterval';

const REQUEST_INTERVAL_MS = 250;

/** A PLC that sends requests in rotation without regard for other traffic. */
export class SecondMaster {
  private releaseBus: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly bus: SimulatedBus,
    private readonly config: SerialConfig,
    private readonly requests: ModbusRequest[],
    private readonly framing: Framing = 'rtu',
  ) {}

  isPolling(): boolean {
    return this.releaseBus !== null;
  }

  startPolling(): void {
    this.stopPolling();
    const port = this.bus.openPort({
      config: this.config,
      latencyTimerMs: 16,
      packetSize: Infinity,
      onData: () => {},
    });
    const cancelInterval = startInterval(this.clock, REQUEST_INTERVAL_MS, (index) =>
      port.write(
        encodeRequestFrame(this.requests[index % this.requests.length], this.framing).bytes,
      ),
    );
    this.releaseBus = () => {
      cancelInterval();
      port.close();
    };
  }

  stopPolling(): void {
    this.releaseBus?.();
    this.releaseBus = null;
  }
}
