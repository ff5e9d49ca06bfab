import isEqual from 'fast-deep-equal';

import { GATEWAY_EXCEPTION_CODES } from '../../modbus/pdu/exceptions';
import {
  getLinkSetting,
  hasLinkSetting,
  isEquivalentLink,
  listPossibleLinks,
  removeRepeatedLinks,
} from '../../models/commissioning/deviceLink';
import { isSerialNumber } from '../../models/commissioning/deviceProfile';
import { isChangedDevice, type DeviceLocation } from '../../models/commissioning/linkChange';
import { findLinkRegister } from '../../models/commissioning/linkValues';
import type { TaskFailure } from '../../models/commissioning/taskFailure';
import { isFailedReading, type Readings, type RegisterReading } from '../../models/monitor/reading';
import type { DeviceLink, LinkChange, LinkRole } from '../../models/schema/linkChange';
import type { Profile } from '../../models/schema/profile';
import { createRegister, isReadableRegister, type RegisterDef } from '../../models/schema/register';
import type { TaskRunner } from './TaskRunner';

/** Holding register 0. A device of another kind may ignore the profile's addresses, and answer this one. */
const PROBE_REGISTER = createRegister({ id: 'probe' });

/** True for any sign of a device, an exception and a damaged response included. */
function isAnswered({ diagnosis, exceptionCode = 0 }: RegisterReading): boolean {
  return diagnosis
    ? diagnosis.cause !== 'silence' && diagnosis.cause !== 'echoOnly'
    : !GATEWAY_EXCEPTION_CODES.includes(exceptionCode);
}

/** Looks for one device at several links, and tells it from others. It only reads. */
export class DeviceLocator {
  /** The registers of roles, or any other if all of those are write-only. */
  private readonly requiredRegisters: RegisterDef[];

  constructor(
    private readonly runner: TaskRunner,
    readonly device: Profile,
    private readonly roles: LinkRole[],
    private readonly onProbe: (link: DeviceLink) => void,
  ) {
    const registers = roles
      .flatMap((role) => findLinkRegister(device, role) ?? [])
      .filter(isReadableRegister);
    this.requiredRegisters =
      registers.length > 0
        ? registers
        : [device.registers.find(isReadableRegister) ?? PROBE_REGISTER];
  }

  async readDevice(link: DeviceLink): Promise<DeviceLocation> {
    const registers = new Set([
      ...this.requiredRegisters,
      ...this.device.registers.filter(isSerialNumber),
    ]);
    return { link, readings: await this.readRegisters(link, [...registers]) };
  }

  /** A device may lack its serial number. A damaged one means that two devices may have answered. */
  findFailedReading({ readings }: DeviceLocation): RegisterReading | undefined {
    return [...readings.values()].find((reading) =>
      this.requiredRegisters.some(({ id }) => id === reading.registerId)
        ? isFailedReading(reading)
        : reading.diagnosis !== undefined && isAnswered(reading),
    );
  }

  /** Resolves to a failure if another device answers, or may answer, with the new ID. */
  async findConflict(change: LinkChange, ownReadings: Readings): Promise<TaskFailure | null> {
    const { oldLink, newLink, isOverBle } = change;
    const links = listPossibleLinks(oldLink, newLink, this.roles).filter(
      (link) => link.slaveId === newLink.slaveId && !isEquivalentLink(link, oldLink),
    );
    // The old serial settings come first, as most of the bus is likely to use them.
    for (const link of links.reverse()) {
      const { readings } = await this.readDevice(link);
      let answers = [...readings.values()].filter(isAnswered);
      if (answers.length === 0) {
        const probeReadings = await this.readRegisters(link, [PROBE_REGISTER]);
        answers = [...probeReadings.values()].filter(isAnswered);
      } else if (this.isOwnResponse(change, ownReadings, { link, readings })) {
        continue;
      }
      if (answers.length > 0) {
        const isCertain = answers.some(({ diagnosis }) => diagnosis === undefined);
        return { cause: 'linkConflict', link, isOverBle, isCertain };
      }
    }
    return null;
  }

  /** Searches twice, because one damaged, late or busy response does not show that the device is absent. */
  async locateDevice(change: LinkChange): Promise<DeviceLocation | null> {
    return (await this.searchLinks(change)) ?? this.searchLinks(change);
  }

  /** Tries the settings that were sent, then those of the last response, then each mix of old and new. */
  private async searchLinks(change: LinkChange): Promise<DeviceLocation | null> {
    const { oldLink, newLink, foundLink, writes } = change;
    const sentRoles = writes
      .filter(({ status }) => status !== 'notWritten')
      .map(({ role }) => role);
    const [sentLink, ...otherLinks] = listPossibleLinks(oldLink, newLink, sentRoles);
    for (const link of removeRepeatedLinks([sentLink, foundLink ?? oldLink, ...otherLinks])) {
      const location = await this.readDevice(link);
      if (this.runner.signal.aborted) {
        return null;
      }
      if (!this.findFailedReading(location) && isChangedDevice(change, this.device, location)) {
        return location;
      }
    }
    return null;
  }

  /**
   * A device that detects the baud rate, or ignores stop bits, answers at the new settings itself.
   * Its serial number shows that, and so does an old value that no device at those settings would hold.
   */
  private isOwnResponse(
    { serialNumber, oldLink, writes }: LinkChange,
    ownReadings: Readings,
    { link, readings }: DeviceLocation,
  ): boolean {
    const hasOldValue = writes.some(
      ({ role, status }) =>
        status === 'notWritten' &&
        !hasLinkSetting(link, getLinkSetting(oldLink, role)) &&
        this.requiredRegisters.some((item) => item.role === role),
    );
    return (
      (serialNumber !== null || hasOldValue) &&
      [...ownReadings].every(([id, { raw }]) => isEqual(raw, readings.get(id)?.raw))
    );
  }

  private async readRegisters(link: DeviceLink, registers: RegisterDef[]): Promise<Readings> {
    const { slaveId, ...config } = link;
    this.onProbe(link);
    await this.runner.setConfig(config);
    return this.runner.readRegisters(
      { ...this.device, slaveId, registers, readAcrossGaps: false },
      registers,
    );
  }
}
