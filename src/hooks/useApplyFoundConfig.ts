import { useServices } from '../context/ServicesContext';
import { hasBusConfig } from '../models/connection/connectionState';
import type { BusConfig } from '../models/schema/serialConfig';
import { usePortSettings } from './usePortSettings';

/**
 * Returns a function that stops the device scan and sets the adapter to config, which is null over
 * BLE. It resolves to false if the adapter rejects.
 */
export function useApplyFoundConfig(): (config: BusConfig | null) => Promise<boolean> {
  const { connection, deviceScanner } = useServices();
  const { changeConfig } = usePortSettings();
  return async (config) => {
    await deviceScanner.stop();
    const isApplied = config === null || hasBusConfig(connection.getState(), config);
    return isApplied || changeConfig(config);
  };
}
