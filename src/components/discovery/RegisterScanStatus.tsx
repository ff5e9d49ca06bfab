import type { ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import type { RegisterScanTarget } from '../../models/discovery/registerScan';
import { formatAddress, TABLE_NAMES } from '../../models/text/address';
import type { RegisterScanState } from '../../services/discovery/registerScan/RegisterScanner';
import { Banner } from '../common/Banner';
import { InterruptionBanner } from './InterruptionBanner';
import { ScanStepRow } from './ScanStepRow';

function findWarning(scan: RegisterScanState): { title: string; message: string } | null {
  if (scan.isTableUnsupported) {
    return {
      title: 'The device does not have this table',
      message: 'Start a new scan of another table.',
    };
  }
  if (!scan.hasResponse && scan.checkedCount > 0) {
    return {
      title: 'No response',
      message:
        'Check the slave ID and the serial settings. Some devices also ignore addresses that they do not have.',
    };
  }
  if (scan.failedAddressCount > 0) {
    return {
      title: `Could not check ${scan.failedAddressCount} of the addresses`,
      message: 'Their responses were damaged or missing. Check the wiring and start a new scan.',
    };
  }
  if (scan.hasConstantSingleReads) {
    return {
      title: 'Single registers are left out',
      message:
        'This device gives the same value for every one-register read, so only its blocks are listed.',
    };
  }
  return scan.status === 'finished' && scan.registers.length === 0
    ? { title: 'Nothing in this range', message: 'Start a new scan of another range or table.' }
    : null;
}

export function RegisterScanStatus({
  scan,
  target,
}: {
  scan: RegisterScanState;
  target: RegisterScanTarget;
}): ReactElement {
  const notation = useSettings().addressNotation;
  const { slaveId, fc, firstAddress, lastAddress } = target;
  const rangeText = [firstAddress, lastAddress]
    .map((address) => formatAddress({ fc, address }, notation))
    .join(' to ');
  const warning = findWarning(scan);
  return (
    <>
      <ScanStepRow
        title={`Slave ${slaveId}, ${TABLE_NAMES[fc]}s`}
        detail={scan.status === 'stopped' ? `${rangeText} · stopped` : rangeText}
        progress={scan.checkedCount / Math.max(1, scan.addressCount)}
      />
      <InterruptionBanner status={scan.status} />
      {warning && <Banner severity="warning" {...warning} />}
    </>
  );
}
