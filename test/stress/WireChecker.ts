import { decodeRequestFrame } from '../../src/modbus/framing/framing';
import { WRITE_FUNCTION_CODES } from '../../src/modbus/pdu/request';
import { getSlaveId } from '../../src/models/schema/profile';
import { formatHex } from '../../src/models/text/hex';

/** Above the ID of every simulated slave, because a unique value also serves as a new slave ID. */
const FIRST_UNIQUE_VALUE = 10;

/** Stands for the address of bytes that are no Modbus frame. Their value is their first byte. */
export const RAW_ADDRESS = -1;

interface Permit {
  address: number;
  value: number;
  /** The rate of the fake port, not the one in the app's state. undefined over BLE. */
  baudRate: number | undefined;
  remainingCount: number;
}

/**
 * Checks every frame that reaches the fake adapters, and every live value against the simulated
 * slave. A write needs a permit, which a disconnection, a change of the serial settings, a bus lock
 * and the background all revoke.
 */
export class WireChecker {
  readonly violations: string[] = [];
  /** The address of every permitted write that was transmitted. */
  readonly writtenAddresses: number[] = [];

  private permits: Permit[] = [];
  private nextUniqueValue = FIRST_UNIQUE_VALUE;
  private isWritePending = false;

  constructor(private readonly services) {
    const { connection, lifecycle, linkChanger, platform, readingFeed, requestQueue } = services;
    platform.serialPort.writes.onWrite = (bytes) => this.checkFrame(bytes);
    platform.bleSerial.writes.onWrite = (bytes) => this.checkFrame(bytes);

    const revokeAllPermits = () => (this.permits = []);
    connection.on('closed', revokeAllPermits);
    connection.on('deviceChange', revokeAllPermits);
    connection.on('configChange', () => {
      // A change of baud rate looks for the device at the new rate, and returns before it writes.
      if (linkChanger.getState().status !== 'running') {
        revokeAllPermits();
      }
    });
    lifecycle.on('background', revokeAllPermits);
    requestQueue.lockPurpose.subscribe(revokeAllPermits);

    readingFeed.on('readings', () => this.checkLiveValues());
    requestQueue.on('result', () => {
      this.isWritePending = false;
      this.checkLiveValues();
    });
  }

  createUniqueValue() {
    return this.nextUniqueValue++;
  }

  /** Records that the user has asked for this write, and returns value. */
  permitWrite(address: number, { value = this.createUniqueValue(), maxCount = 1 } = {}) {
    if (this.services.connection.isConnected()) {
      this.permits.push({ address, value, baudRate: this.getBaudRate(), remainingCount: maxCount });
    }
    return value;
  }

  revokePermits(addresses: number[]) {
    this.permits = this.permits.filter(({ address }) => !addresses.includes(address));
  }

  /** Returns null without a link. */
  getConnectedBus() {
    const { bleSerial, bus, serialPort } = this.services.platform;
    return bleSerial.isConnected() ? bus : serialPort.getConnectedBus();
  }

  /** Returns the word that the slave on the connected bus holds now, or undefined without such a slave. */
  getActualWord(profile, register) {
    const slaveId = getSlaveId(profile, register);
    const slave = this.getConnectedBus()?.slaves.find(({ id }) => id === slaveId);
    return slave?.getTable(register.fc).getValue(register.address);
  }

  /** Does nothing between a write and its result, when the app cannot know the value. */
  checkLiveValues() {
    const { readingFeed } = this.services;
    const profile = this.isWritePending ? null : readingFeed.getProfile();
    for (const register of profile?.registers ?? []) {
      const { reading, isLive } = readingFeed.readings.getEntry(register.id);
      const actualWord = this.getActualWord(profile, register);
      if (isLive && reading.status === 'ok' && reading.raw[0] !== actualWord) {
        this.addViolation(
          `register ${register.id} is live with ${reading.raw[0]}, but the slave holds ${actualWord}`,
        );
      }
    }
  }

  private checkFrame(bytes: Uint8Array) {
    const { lifecycle, recorder, slaveServer, sniffer } = this.services;
    const request = decodeRequestFrame(bytes)?.request;
    const { status: serverStatus, slaveIds: servedIds } = slaveServer.getState();
    const rejectFrame = (cause: string) =>
      this.addViolation(`transmitted ${formatHex(bytes)} ${cause}`);

    if (sniffer.getState().status !== 'stopped' || serverStatus === 'listening') {
      rejectFrame('while listening');
    } else if (serverStatus === 'serving') {
      if (!servedIds.includes(request?.slaveId)) {
        rejectFrame(`while acting as slave ${servedIds}`);
      }
    } else if (!request || WRITE_FUNCTION_CODES.includes(request.fc)) {
      this.isWritePending = request !== undefined;
      if (!this.consumePermit(request?.address ?? RAW_ADDRESS, request?.values[0] ?? bytes[0])) {
        rejectFrame('without a permit: the write is stray, repeated or was cancelled');
      }
    } else if (!lifecycle.isInForeground() && !recorder.getState().isRecording) {
      rejectFrame('in the background without a recording');
    }
  }

  /** Returns false if the write has no permit left. */
  private consumePermit(address: number, value: number) {
    const permit = this.permits.find(
      (item) =>
        item.address === address &&
        item.value === value &&
        item.baudRate === this.getBaudRate() &&
        item.remainingCount > 0,
    );
    if (permit) {
      permit.remainingCount--;
      this.writtenAddresses.push(address);
    }
    return permit !== undefined;
  }

  private getBaudRate() {
    return this.services.platform.serialPort.config?.baudRate;
  }

  private addViolation(message: string) {
    this.violations.push(`${Math.round(this.services.clock.getMonotonicMs())} ms: ${message}`);
  }
}
