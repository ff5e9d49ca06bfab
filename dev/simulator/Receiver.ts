import type { SerialConfig } from '../../src/models/schema/serialConfig';
import type { CancelTimer, Clock } from '../../src/platform/Clock';
import { splitBytes } from './splitBytes';
import { canDecode, getByteEndMs, overlapsInterval, type Transmission } from './transmission';

export interface PortOptions {
  config: SerialConfig;
  /** The period of the adapter's free-running latency timer; 0 delivers each byte as it ends. */
  latencyTimerMs: number;
  /** A full packet is delivered without waiting for the latency timer. */
  packetSize: number;
  onData(bytes: Uint8Array): void;
}

interface Reception {
  transmission: Transmission;
  nextIndex: number;
}

/** The receiving half of one port. It sets one timer per delivery, not one per byte. */
export class Receiver {
  /** The port receives nothing else while it transmits these. */
  readonly ownTransmissions = new WeakSet<Transmission>();
  private receptions: Reception[] = [];
  private cancelDelivery: CancelTimer | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly options: PortOptions,
    private readonly findCollisions: (transmission: Transmission) => Transmission[],
  ) {}

  addTransmission(transmission: Transmission): void {
    this.receptions.push({ transmission, nextIndex: 0 });
    this.receptions.sort(
      (first, second) => first.transmission.startMs - second.transmission.startMs,
    );
    this.scheduleDelivery();
  }

  discardInput(): void {
    this.receptions = [];
    this.cancelDelivery?.();
  }

  private scheduleDelivery(): void {
    this.cancelDelivery?.();
    this.receptions = this.receptions.filter(
      ({ transmission, nextIndex }) => nextIndex < transmission.bytes.length,
    );
    if (this.receptions.length > 0) {
      const dueMs = Math.min(...this.receptions.map((reception) => this.getDeliveryMs(reception)));
      this.cancelDelivery = this.clock.setTimer(
        () => this.deliverBytes(Math.max(dueMs, this.clock.getMonotonicMs())),
        dueMs - this.clock.getMonotonicMs(),
      );
    }
  }

  private getDeliveryMs({ transmission, nextIndex }: Reception): number {
    const { latencyTimerMs, packetSize } = this.options;
    const byteEndMs = getByteEndMs(transmission, nextIndex);
    if (latencyTimerMs === 0) {
      return byteEndMs;
    }
    const expiryMs = Math.max(byteEndMs, Math.ceil(byteEndMs / latencyTimerMs) * latencyTimerMs);
    const packetEndIndex = nextIndex + packetSize - 1;
    return packetEndIndex < transmission.bytes.length
      ? Math.min(expiryMs, getByteEndMs(transmission, packetEndIndex))
      : expiryMs;
  }

  private deliverBytes(untilMs: number): void {
    const bytes = this.receptions.flatMap((reception) => this.takeBytes(reception, untilMs));
    this.scheduleDelivery();
    for (const packet of splitBytes(Uint8Array.from(bytes), this.options.packetSize)) {
      this.options.onData(packet);
    }
  }

  private takeBytes(reception: Reception, untilMs: number): number[] {
    const { transmission } = reception;
    const isEcho = this.ownTransmissions.has(transmission);
    const collisions = this.findCollisions(transmission);
    const isDecodable = canDecode(this.options.config, transmission.config);
    const bytes: number[] = [];
    while (
      reception.nextIndex < transmission.bytes.length &&
      getByteEndMs(transmission, reception.nextIndex) <= untilMs
    ) {
      const index = reception.nextIndex++;
      const startMs = getByteEndMs(transmission, index - 1);
      const endMs = getByteEndMs(transmission, index);
      const others = collisions.filter((other) => overlapsInterval(other, startMs, endMs));
      // Simultaneous transmissions yield one corrupted byte per character time.
      const isLost =
        !isEcho &&
        others.some(
          (other) => this.ownTransmissions.has(other) || other.startMs < transmission.startMs,
        );
      if (!isLost) {
        const byte = transmission.bytes[index];
        bytes.push(isDecodable && others.length === 0 ? byte : corruptByte(byte, index));
      }
    }
    return bytes;
  }
}

/** Deterministic, and never equal to byte. */
function corruptByte(byte: number, index: number): number {
  return byte ^ (0x80 | ((byte * 29 + index * 53 + 0x65) & 0x7f));
}
