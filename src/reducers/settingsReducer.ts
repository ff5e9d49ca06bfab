import type { Framing } from '../modbus/framing/framing';
import type { ControlLines, SerialConfig } from '../models/schema/serialConfig';
import { settingsSchema, type Settings } from '../models/schema/settings';

type SettingsAction =
  | { type: 'update'; changes: Partial<Settings> }
  | { type: 'saveDeviceConfig'; deviceKey: string; config: SerialConfig }
  | { type: 'saveFraming'; deviceKey: string; framing: Framing }
  | { type: 'deleteCharacteristics'; deviceKey: string }
  | { type: 'saveControlLines'; deviceKey: string; controlLines: ControlLines };

function getChanges(settings: Settings, action: SettingsAction): Partial<Settings> {
  switch (action.type) {
    case 'update':
      return action.changes;
    case 'saveDeviceConfig':
      return {
        lastConfigByDevice: { ...settings.lastConfigByDevice, [action.deviceKey]: action.config },
      };
    case 'saveFraming':
      return {
        framingByDevice: { ...settings.framingByDevice, [action.deviceKey]: action.framing },
      };
    case 'deleteCharacteristics':
      return {
        characteristicsByDevice: Object.fromEntries(
          Object.entries(settings.characteristicsByDevice).filter(
            ([deviceKey]) => deviceKey !== action.deviceKey,
          ),
        ),
      };
    case 'saveControlLines':
      return {
        controlLinesByDevice: {
          ...settings.controlLinesByDevice,
          [action.deviceKey]: action.controlLines,
        },
      };
  }
}

export function reduceSettings(settings: Settings, action: SettingsAction): Settings {
  return settingsSchema.parse({ ...settings, ...getChanges(settings, action) });
}
