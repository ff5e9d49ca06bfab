import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import {
  ConnectionPriority,
  type BleManager,
  type Device,
  type Subscription,
} from 'react-native-ble-plx';

import type { BleProfile } from '../../models/connection/bleDevice';
import { findSerialService, type SerialService } from '../../models/connection/bleModules';
import type { GattCharacteristic } from '../../models/connection/gattCharacteristic';
import type { CharacteristicChoice } from '../../models/schema/settings';
import { NoSerialServiceError, TransportError } from '../TransportError';
import { isDisconnectionError, isGenericGattError } from './bleErrors';
import { createFragmentPrefixRemover } from './fragmentPrefix';

const CONNECT_TIMEOUT_MS = 15_000;
const MAX_CONNECT_ATTEMPT_COUNT = 3;
const DEFAULT_MTU = 23;
const REQUESTED_MTU = 247;
const ATT_HEADER_LENGTH = 3;

/** A longer payload is written with response, which slows it down for the module's UART buffer. */
const MAX_UNACKNOWLEDGED_LENGTH = 256;

interface BleLinkListener {
  onData(bytes: Uint8Array): void;
  /** Called at most once, after open() has resolved, and never because of close(). */
  onLost(): void;
}

/** One GATT connection to a serial module. It cannot be opened again after it has closed. */
export class BleLink {
  private state: 'new' | 'opening' | 'open' | 'closed' = 'new';
  private writeCharacteristic: GattCharacteristic | null = null;
  private mtu = DEFAULT_MTU;
  private readonly subscriptions: Subscription[] = [];

  constructor(
    private readonly manager: BleManager,
    private readonly id: string,
    private readonly listener: BleLinkListener,
  ) {}

  /** The caller must call close() if this rejects. */
  async open(
    advertisedName: string | undefined,
    choice?: CharacteristicChoice,
  ): Promise<BleProfile> {
    const { manager, id } = this;
    this.throwIfClosed();
    this.state = 'opening';
    const device = await this.connectDevice();
    // A close() that precedes the native connect call inside connectToDevice cancels nothing.
    if (this.isClosed()) await this.cancelConnection();
    this.throwIfClosed();
    this.subscriptions.push(manager.onDeviceDisconnected(id, () => this.handleLoss()));

    const service = await this.discoverSerialService(advertisedName ?? device.name, choice);
    this.mtu = await this.negotiateMtu();
    this.throwIfClosed();
    this.subscribeToNotifications(service);
    // Subscribing has no ready signal, but this request is queued behind its descriptor write.
    await manager.requestConnectionPriorityForDevice(id, ConnectionPriority.High).catch(() => {});
    this.throwIfClosed();

    this.writeCharacteristic = service.writeCharacteristic;
    this.state = 'open';
    return service.bleProfile;
  }

  async write(bytes: Uint8Array): Promise<void> {
    const chunkSize = this.mtu - ATT_HEADER_LENGTH;
    const isResponsePreferred = bytes.length > MAX_UNACKNOWLEDGED_LENGTH;
    try {
      for (let offset = 0; offset < bytes.length; offset += chunkSize) {
        await this.writeChunk(bytes.subarray(offset, offset + chunkSize), isResponsePreferred);
      }
    } catch (error) {
      // The rejection can precede the disconnection event.
      if (isDisconnectionError(error)) this.handleLoss();
      throw error;
    }
  }

  async close(): Promise<void> {
    const hasConnection = this.state === 'opening' || this.state === 'open';
    this.state = 'closed';
    this.writeCharacteristic = null;
    for (const subscription of this.subscriptions.splice(0)) subscription.remove();
    if (hasConnection) await this.cancelConnection();
  }

  private async connectDevice(): Promise<Device> {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await this.manager.connectToDevice(this.id, { timeout: CONNECT_TIMEOUT_MS });
      } catch (error) {
        if (!isGenericGattError(error) || attemptCount === MAX_CONNECT_ATTEMPT_COUNT) throw error;
      }
      // A retry succeeds only after the failed connection has been cancelled.
      await this.cancelConnection();
      this.throwIfClosed();
    }
  }

  private async discoverSerialService(
    name: string | null,
    choice?: CharacteristicChoice,
  ): Promise<SerialService> {
    const { manager, id } = this;
    await manager.discoverAllServicesAndCharacteristicsForDevice(id);
    const serviceUuids = (await manager.servicesForDevice(id)).map(({ uuid }) => uuid);
    const characteristics = await Promise.all(
      serviceUuids.map((uuid) => manager.characteristicsForDevice(id, uuid)),
    );
    const service = findSerialService(name, characteristics.flat(), choice);
    if (!service) {
      throw new NoSerialServiceError(id, characteristics.flat());
    }
    return service;
  }

  private async negotiateMtu(): Promise<number> {
    try {
      // Android 14 and later negotiate up to 517, whatever is requested.
      const { mtu } = await this.manager.requestMTUForDevice(this.id, REQUESTED_MTU);
      return Math.min(Math.max(mtu, DEFAULT_MTU), REQUESTED_MTU);
    } catch {
      return DEFAULT_MTU;
    }
  }

  private subscribeToNotifications(service: SerialService): void {
    const removePrefix = service.hasFragmentPrefix ? createFragmentPrefixRemover() : null;
    for (const { serviceUUID, uuid } of service.notifyCharacteristics) {
      const subscription = this.manager.monitorCharacteristicForDevice(
        this.id,
        serviceUUID,
        uuid,
        (error, characteristic) => {
          // An error ends the subscription, after which the link could only transmit.
          if (error) this.handleLoss();
          if (this.isClosed() || !characteristic?.value) return;
          const bytes = fromBase64(characteristic.value);
          this.listener.onData(removePrefix?.(bytes) ?? bytes);
        },
      );
      this.subscriptions.push(subscription);
    }
  }

  private async writeChunk(chunk: Uint8Array, isResponsePreferred: boolean): Promise<void> {
    const { manager, id, writeCharacteristic } = this;
    if (!writeCharacteristic) throw new TransportError('notOpen', `device ${id} is not connected`);
    const { serviceUUID, uuid, isWritableWithResponse, isWritableWithoutResponse } =
      writeCharacteristic;
    const value = toBase64(chunk);
    if (isWritableWithResponse && (isResponsePreferred || !isWritableWithoutResponse)) {
      await manager.writeCharacteristicWithResponseForDevice(id, serviceUUID, uuid, value);
    } else {
      await manager.writeCharacteristicWithoutResponseForDevice(id, serviceUUID, uuid, value);
    }
  }

  private handleLoss(): void {
    const wasOpen = this.state === 'open';
    void this.close();
    if (wasOpen) this.listener.onLost();
  }

  private async cancelConnection(): Promise<void> {
    // A rejection means that the device is already disconnected.
    await this.manager.cancelDeviceConnection(this.id).catch(() => {});
  }

  private isClosed(): boolean {
    return this.state === 'closed';
  }

  private throwIfClosed(): void {
    if (this.isClosed()) {
      throw new TransportError('connectFailed', `device ${this.id} disconnected during connect()`);
    }
  }
}
