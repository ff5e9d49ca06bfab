import { upsertById } from '../../src/models/lists/itemLists';
import type { Profile } from '../../src/models/schema/profile';
import type { FileStore } from '../../src/platform/FileStore';
import type { Store } from '../../src/services/Store';
import type { FakeTransports } from '../fakes/createFakeTransports';
import { FakeFileStore } from '../fakes/FakeFileStore';
import { createBatteryProfile } from '../samples/batteryProfile';
import { createDriveProfile } from '../samples/driveProfile';
import { writeOvernightRecording } from '../samples/overnightRecording';
import { createSensorBusProfile } from '../samples/sensorBusProfile';
import { createBattery } from '../simulator/devices/battery';
import { createFactoryDrive } from '../simulator/devices/drive';
import { createEnergyMeter } from '../simulator/devices/energyMeter';
import { ESP32_BOARD_NAME } from '../simulator/devices/esp32Board';
import { createSensor, createSensorBus } from '../simulator/devices/sensor';
import { ADAPTER_NAMES } from '../simulator/devices/usbAdapters';
import type { FaultInjector } from '../simulator/FaultInjector';
import type { SecondMaster } from '../simulator/SecondMaster';
import type { SimulatedBus } from '../simulator/SimulatedBus';
import type { SimulatedSlave } from '../simulator/SimulatedSlave';
import type { DevPlatform } from './createDevPlatform';

const SLAVE_DEVICE_FAILURE = 0x04;
/** Longer than the app's default response timeout. */
const LATE_RESPONSE_DELAY_MS = 1300;

export interface PanelControl {
  label: string;
  onPress(): void;
  /** Present on a switch, which is off in the initial state; absent on a button. */
  isOn?(): boolean;
}

export interface PanelSection {
  title: string;
  controls: PanelControl[];
}

export function createPanelSections(
  platform: DevPlatform,
  profiles: Store<Profile[]>,
): PanelSection[] {
  return [
    { title: 'USB', controls: createUsbControls(platform) },
    { title: 'Next response', controls: createFaultControls(platform) },
    { title: 'Bus', controls: createBusControls(platform) },
    { title: 'Devices', controls: createDeviceControls(platform) },
    { title: 'Bluetooth', controls: createBluetoothControls(platform) },
    { title: 'Add a profile', controls: createProfileControls(profiles) },
    { title: 'Phone', controls: createPhoneControls(platform) },
  ];
}

function createPhoneControls(platform: DevPlatform): PanelControl[] {
  const { lifecycle, foregroundService, documentFiles, recordingFiles, cacheFiles } = platform;
  return [
    createSwitch(
      'App in background',
      () => !lifecycle.isInForeground(),
      (isOn) => (isOn ? lifecycle.enterBackground() : lifecycle.enterForeground()),
    ),
    createFlagSwitch('Refuse the service', [foregroundService], 'isStartDenied'),
    { label: 'Kill the service', onPress: () => foregroundService.killService() },
    { label: 'Tap the notification', onPress: () => foregroundService.pressNotification() },
    {
      label: 'Add a 12-hour recording',
      onPress: () =>
        void writeOvernightRecording(recordingFiles, {
          startedAt: platform.clock.getEpochMs() - 12 * 3_600_000,
          hourCount: 12,
          version: 2,
        }),
    },
    ...createStorageControls([documentFiles, recordingFiles, cacheFiles]),
  ];
}

/** In Expo Go the files are real, and take no faults. */
function createStorageControls(fileStores: FileStore[]): PanelControl[] {
  const fakeStores = fileStores.filter((store) => store instanceof FakeFileStore);
  return fakeStores.length > 0 ? [createFlagSwitch('Storage full', fakeStores, 'isDiskFull')] : [];
}

function createUsbControls({ serialPort }: FakeTransports): PanelControl[] {
  return [
    ...ADAPTER_NAMES.map((name) =>
      createSwitch(
        `${name.toUpperCase()} unplugged`,
        () => !serialPort.isAttached(name),
        (isOn) => (isOn ? serialPort.unplugAdapter(name) : serialPort.replugAdapter(name)),
      ),
    ),
    createSwitch(
      'ESP32 board plugged in',
      () => serialPort.isAttached(ESP32_BOARD_NAME),
      (isOn) =>
        isOn
          ? serialPort.replugAdapter(ESP32_BOARD_NAME)
          : serialPort.unplugAdapter(ESP32_BOARD_NAME),
    ),
    createFlagSwitch('Refuse USB access', [serialPort], 'isPermissionDenied'),
  ];
}

function createFaultControls({ serialPort, simulator }: FakeTransports): PanelControl[] {
  // Without a USB connection, the bus in use is the HM-10's.
  const getFaults = (): FaultInjector =>
    (serialPort.getConnectedBus() ?? simulator.buses.ch340).faults;
  return [
    { label: 'Bad CRC', onPress: () => getFaults().corruptNextCrc() },
    { label: 'Exception 04', onPress: () => getFaults().rejectNextRequest(SLAVE_DEVICE_FAILURE) },
    { label: 'Late', onPress: () => getFaults().delayNextResponse(LATE_RESPONSE_DELAY_MS) },
    { label: 'Truncated', onPress: () => getFaults().truncateNextResponse() },
    { label: 'Dropped', onPress: () => getFaults().dropNextResponse() },
  ];
}

function createBusControls({ simulator }: FakeTransports): PanelControl[] {
  const { buses, slaves, secondMaster, meterMaster, asciiMaster } = simulator;
  const busSensors = createSensorBus();
  const faultInjectors = Object.values(buses).map((bus) => bus.faults);
  return [
    createFlagSwitch('All slaves silent', faultInjectors, 'isSilent'),
    createFlagSwitch('Sensor silent', [slaves.sensor, slaves.ftdiSensor], 'isSilent'),
    createFlagSwitch('Relay board silent', [slaves.relayBoard], 'isSilent'),
    createFlagSwitch('Drive silent', [slaves.drive], 'isSilent'),
    createFlagSwitch('Meter silent', [slaves.meter], 'isSilent'),
    createSlavesSwitch('BMS on FTDI', buses.ftdi, [createBattery()]),
    createSlavesSwitch('12 sensors on FTDI', buses.ftdi, busSensors),
    createFlagSwitch(
      'Sensor 7 of 12 silent',
      busSensors.filter(({ id }) => id === 7),
      'isSilent',
    ),
    createFlagSwitch('Adapter echo', faultInjectors, 'hasEcho'),
    createMasterSwitch('Second master on FTDI', secondMaster),
    createMasterSwitch('Meter master on CP2102', meterMaster),
    createMasterSwitch('ASCII master on CH340', asciiMaster),
  ];
}

function createDeviceControls({ simulator: { buses, slaves } }: FakeTransports): PanelControl[] {
  let unitIndex = 0;
  // A unit is replaced in place, because its bus and the other controls refer to the object.
  return [
    {
      label: 'Power cycle',
      onPress: () =>
        Object.values(buses).forEach((bus) =>
          bus.slaves.forEach((slave) => slave.applyStoredLink()),
        ),
    },
    {
      label: 'Fresh meter',
      onPress: () => Object.assign(slaves.meter, createEnergyMeter(1, ++unitIndex)),
    },
    { label: 'Fresh sensor', onPress: () => Object.assign(slaves.sensor, createSensor(1, null)) },
    {
      label: 'Fresh drive',
      onPress: () => Object.assign(slaves.drive, createFactoryDrive(3, ++unitIndex)),
    },
  ];
}

function createBluetoothControls({ bleSerial, simulator }: FakeTransports): PanelControl[] {
  return [
    createSwitch(
      'Bluetooth off',
      () => !bleSerial.isBluetoothOn(),
      (isOn) => bleSerial.setBluetoothOn(!isOn),
    ),
    createFlagSwitch('Refuse Bluetooth access', [bleSerial], 'isPermissionDenied'),
    createFlagSwitch('ESP32 flood', [simulator.bleModules.esp32], 'isFlooding'),
    { label: 'Drop link', onPress: () => bleSerial.dropLink() },
  ];
}

function createProfileControls(profiles: Store<Profile[]>): PanelControl[] {
  const saveProfile = (profile: Profile): void =>
    profiles.setState(upsertById(profiles.getState(), profile));
  return [
    { label: 'Whole drive map', onPress: () => saveProfile(createDriveProfile()) },
    { label: 'All 12 sensors', onPress: () => saveProfile(createSensorBusProfile()) },
    { label: 'BMS cells', onPress: () => saveProfile(createBatteryProfile()) },
  ];
}

function createSwitch(
  label: string,
  isOn: () => boolean,
  setOn: (isOn: boolean) => void,
): PanelControl {
  return { label, isOn, onPress: () => setOn(!isOn()) };
}

function createMasterSwitch(label: string, master: SecondMaster): PanelControl {
  return createSwitch(
    label,
    () => master.isPolling(),
    (isOn) => (isOn ? master.startPolling() : master.stopPolling()),
  );
}

function createSlavesSwitch(
  label: string,
  bus: SimulatedBus,
  slaves: SimulatedSlave[],
): PanelControl {
  return createSwitch(
    label,
    () => bus.slaves.includes(slaves[0]),
    (isOn) => {
      bus.slaves = isOn
        ? [...bus.slaves, ...slaves]
        : bus.slaves.filter((slave) => !slaves.includes(slave));
    },
  );
}

function createFlagSwitch<Flag extends string>(
  label: string,
  targets: Record<NoInfer<Flag>, boolean>[],
  flag: Flag,
): PanelControl {
  return createSwitch(
    label,
    () => targets[0][flag],
    (isOn) => targets.forEach((target) => (target[flag] = isOn)),
  );
}
