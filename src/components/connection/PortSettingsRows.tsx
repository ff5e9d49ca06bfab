import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useBootloaderGuard } from '../../hooks/useBootloaderGuard';
import { useConnection } from '../../hooks/useConnection';
import { useLockPurpose } from '../../hooks/useLockPurpose';
import { usePortSettings } from '../../hooks/usePortSettings';
import { useSnapshot, useStore } from '../../hooks/useStore';
import { SwitchRow } from '../form/SwitchRow';
import { FramingRow } from './FramingRow';
import { SerialConfigRows } from './SerialConfigRows';

/** The settings of the open connection, which over BLE are only the framing. Each change applies at once. */
export function PortSettingsRows(): ReactElement {
  const { state, config, framing, controlLines, usbDevice } = useConnection();
  const { changeConfig, changeFraming, changeControlLines } = usePortSettings();
  const { confirmChange, confirmDialog } = useBootloaderGuard();
  const { linkChanger, sniffer } = useServices();
  const lockPurpose = useLockPurpose();
  const isDetecting = useSnapshot(
    sniffer.subscribe,
    () => sniffer.getState().status === 'detecting',
  );
  const isChangingLink = useStore(linkChanger).status === 'running';
  // These tasks try other settings and then restore the earlier ones, which would undo a change.
  const hasConfigTask = lockPurpose === 'scan' || isDetecting || isChangingLink;
  const disabled = state !== 'connected' || hasConfigTask;
  const framingRow = <FramingRow value={framing} onChange={changeFraming} disabled={disabled} />;
  if (usbDevice === null) {
    return framingRow;
  }
  return (
    <>
      <SerialConfigRows
        config={config}
        onChange={(changedConfig) =>
          confirmChange([changedConfig], () => void changeConfig({ ...changedConfig, framing }))
        }
        disabled={disabled}
      />
      {framingRow}
      <SwitchRow
        label="DTR"
        hint="Some boards send nothing without it"
        value={controlLines.dtr}
        onChange={(dtr) => void changeControlLines({ ...controlLines, dtr })}
        disabled={disabled}
      />
      <SwitchRow
        label="RTS"
        hint="Can hold an ESP32 in reset"
        value={controlLines.rts}
        onChange={(rts) => void changeControlLines({ ...controlLines, rts })}
        disabled={disabled}
      />
      {confirmDialog}
    </>
  );
}
