import type { ReactElement } from 'react';

import { useConnection } from '../../hooks/useConnection';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { formatBusConfig } from '../../models/schema/serialConfig';
import type {
  DeviceScanOptions,
  DeviceScanState,
} from '../../services/discovery/deviceScan/deviceScanState';
import type { ButtonAction } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { InterruptionBanner } from './InterruptionBanner';

interface Props {
  scan: DeviceScanState;
  onRestart: (changes: DeviceScanOptions) => void;
}

/** Says how a scan ended, and what to try next. */
export function DeviceScanBanners({ scan, onRestart }: Props): ReactElement {
  const isUsb = useConnection().transport === 'usb';
  const disabled = useSendDisabledReason() !== null;
  const { status, options, devices, sharedIds, hasForeignTraffic } = scan;
  const canSearchSettings = isUsb && !options.searchesSettings;

  function listRescanActions(): ButtonAction[] {
    if (canSearchSettings) {
      return [
        {
          label: 'Try all baud rates',
          disabled,
          onPress: () => onRestart({ searchesSettings: true }),
        },
      ];
    }
    return options.isThorough
      ? []
      : [{ label: 'Scan thoroughly', disabled, onPress: () => onRestart({ isThorough: true }) }];
  }

  return (
    <>
      <InterruptionBanner status={status} />
      {status === 'stopped' && (
        <Banner severity="info" message="Stopped early, so there may be more devices." />
      )}
      {hasForeignTraffic && status !== 'otherMaster' && (
        <Banner
          severity="warning"
          message="Other traffic or noise on the bus may hide some devices."
        />
      )}
      {status === 'finished' && devices.length === 0 && sharedIds.length === 0 && (
        <Banner
          severity="warning"
          title="No device answered"
          message={
            canSearchSettings
              ? 'It may use another baud rate or parity. Also check the power and try swapping A and B.'
              : `Check the power and try swapping A and B.${isUsb ? '' : ' Check the Modbus mode, and the baud rate of the BLE module.'}`
          }
          actions={listRescanActions()}
        />
      )}
      {sharedIds.map(({ slaveId, config }, index) => (
        <Banner
          key={index}
          severity="warning"
          title={`Two devices may share ID ${slaveId}`}
          message={`Its responses${config ? ` at ${formatBusConfig(config)}` : ''} are garbled or come twice. Connect one device at a time and scan again.`}
        />
      ))}
    </>
  );
}
