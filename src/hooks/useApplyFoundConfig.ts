import { useServices } from '../context/ServicesContext';
import { hasBusConfig } from '../models/connection/connectionState';
import type { BusConfig } from '../models/schema/serialConfig';
import { usePortSettings } from './usePortSettings';

/**
 * Returns a function that stops the device scan, sets a connected adapter to config, which is null
 * over BLE, and then calls onApplied. A change ends polling, since its slave IDs may be other
 * devices' there.
 */
export function useApplyFoundConfig(): (
  config: BusConfig | null,
  onApplied: () => void,
) => Promise<void> {
  const { connection, deviceScanner, poller, recordingGuard } = useServices();
  const { changeConfig } = usePortSettings();
  return async (config, onApplied) => {
    await deviceScanner.stop();
    if (
      config === null ||
      !connection.isConnected() ||
      hasBusConfig(connection.getState(), config)
    ) {
      onApplied();
      return;
    }
    recordingGuard.confirmEnd(() => {
      poller.stop();
      void changeConfig(config).then((isApplied) => isApplied && onApplied());
    });
  };
}
