import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useConnection } from '../../hooks/useConnection';
import { getBusConfig } from '../../models/connection/connectionState';
import { MIN_UNREADABLE_RUN_LENGTH } from '../../models/discovery/busTraffic';
import { formatBusConfig } from '../../models/schema/serialConfig';
import type { SnifferState } from '../../services/discovery/sniffer/Sniffer';
import { Banner } from '../common/Banner';

interface Props extends Pick<SnifferState, 'status' | 'unreadableRunLength'> {
  onDetect: () => void;
}

/** Offers detection of the serial settings while the traffic is unreadable, and shows its progress. */
export function DetectionBanner({
  status,
  unreadableRunLength,
  onDetect,
}: Props): ReactElement | null {
  const { sniffer } = useServices();
  const connection = useConnection();
  if (status === 'detecting') {
    return (
      <Banner
        severity="info"
        title={`Trying ${formatBusConfig(getBusConfig(connection))}`}
        message="Each setting waits for traffic. Nothing is sent."
        actions={[{ label: 'Cancel', onPress: () => sniffer.cancelDetection() }]}
      />
    );
  }
  if (status === 'stopped' || unreadableRunLength < MIN_UNREADABLE_RUN_LENGTH) {
    return null;
  }
  const isUsb = connection.transport === 'usb';
  return (
    <Banner
      severity="warning"
      title="The traffic is unreadable"
      message={
        isUsb
          ? 'The baud rate, parity or Modbus mode is probably wrong.'
          : 'Check the Modbus mode, and the baud rate and parity of the BLE module.'
      }
      actions={isUsb ? [{ label: 'Detect settings', onPress: onDetect }] : []}
    />
  );
}
