import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import type { RegisterScanTarget } from '../../models/discovery/registerScan';
import { formatAddress, TABLE_NAMES } from '../../models/text/address';
import type { RegisterScanState } from '../../services/discovery/registerScan/registerScanState';
import type { ButtonAction } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { ProgressRow } from '../common/ProgressRow';
import { InterruptionBanner } from './InterruptionBanner';

interface Props {
  scan: RegisterScanState;
  target: RegisterScanTarget;
  /** The current label of the docked button that starts a scan or a second read. */
  startLabel: string;
}

/** Says why the scan is incomplete or empty, and offers to continue it. */
function OutcomeBanner({ scan, startLabel }: Omit<Props, 'target'>): ReactElement | null {
  const { registerScanner, recordingGuard } = useServices();
  const disabled = useSendDisabledReason() !== null;
  const { status, uncheckedCount, unconfirmedCount } = scan;
  const continueScan = (): void =>
    recordingGuard.confirmEnd(() => void registerScanner.continueScan());
  const listActions = (label: string): ButtonAction[] =>
    uncheckedCount + unconfirmedCount > 0 ? [{ label, disabled, onPress: continueScan }] : [];
  const renderWarning = (title: string, message: string, label?: string): ReactElement => (
    <Banner
      severity="warning"
      title={title}
      message={message}
      actions={label ? listActions(label) : []}
    />
  );

  if (scan.isTableUnsupported) {
    return renderWarning(
      'The device refused this function',
      'Start a new scan of another table, or from an address that the device has.',
    );
  }
  if (status === 'noResponse') {
    return scan.hasResponse
      ? renderWarning(
          'The device stopped answering, or is busy',
          'Check its power and wiring.',
          'Continue',
        )
      : renderWarning(
          'No valid response',
          'Check the slave ID, the serial settings and the wiring. If they are right, the device may ignore addresses that it does not have, or share its ID with another.',
          'Scan anyway',
        );
  }
  if (status === 'stopped' && uncheckedCount > 0) {
    const message = `Stopped with ${uncheckedCount} of the addresses still to check.`;
    return <Banner severity="info" message={message} actions={listActions('Continue')} />;
  }
  if (status === 'finished' && uncheckedCount > 0) {
    return renderWarning(
      `Could not check ${uncheckedCount} of the addresses`,
      'Their responses were damaged, late or missing, or the device was busy.',
      'Check them again',
    );
  }
  if (status === 'finished' && unconfirmedCount > 0) {
    const message = `${unconfirmedCount} of the addresses did not answer and were tried only once. A lost response could hide a register.`;
    return <Banner severity="info" message={message} actions={listActions('Check them again')} />;
  }
  if (status === 'finished' && scan.registers.length === 0) {
    return renderWarning('Nothing in this range', 'Start a new scan of another range or table.');
  }
  return (
    <InterruptionBanner
      status={status}
      resumeLabel={uncheckedCount > 0 ? 'Continue' : startLabel}
      actions={listActions('Continue')}
    />
  );
}

export function RegisterScanStatus({ scan, target, startLabel }: Props): ReactElement {
  const notation = useSettings().addressNotation;
  const { slaveId, fc, firstAddress, lastAddress } = target;
  const rangeText = [firstAddress, lastAddress]
    .map((address) => formatAddress({ fc, address }, notation))
    .join(' to ');
  const staleCount =
    scan.status === 'running' ? 0 : scan.registers.filter(({ isStale }) => isStale).length;
  return (
    <>
      <ProgressRow
        title={`Slave ${slaveId}, ${TABLE_NAMES[fc]}s`}
        detail={rangeText}
        progress={scan.progress}
      />
      <OutcomeBanner scan={scan} startLabel={startLabel} />
      {staleCount > 0 && (
        <Banner
          severity="warning"
          message={`${staleCount} of the addresses could not be read again, so a change may be missing.`}
        />
      )}
      {scan.countsBytes && (
        <Banner
          severity="info"
          message="This device counts addresses in bytes, so each register has an even address."
        />
      )}
      {scan.requiresPairs && (
        <Banner
          severity="info"
          message="This device can only be read in pairs of registers, so each row is a 32-bit value."
        />
      )}
    </>
  );
}
