export type BleProfile =
  'nus' | 'hm10' | 'jdy08' | 'esp32' | 'rn4870' | 'fff0' | 'renogy' | 'custom';

export const BLE_PROFILE_NAMES: Record<BleProfile, string> = {
  nus: 'Nordic UART',
  hm10: 'HM-10',
  jdy08: 'JDY-08',
  esp32: 'ESP32',
  rn4870: 'RN4870',
  fff0: 'FFF0 module',
  renogy: 'Renogy BT',
  custom: 'Chosen characteristics',
};

/** One advertisement. */
export interface BleDevice {
  /** The MAC address. */
  id: string;
  name: string | null;
  rssi: number | null;
  /** A hint from the advertisement; null if it shows no known module. */
  bleProfile: BleProfile | null;
}
