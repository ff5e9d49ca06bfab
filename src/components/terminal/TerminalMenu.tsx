import { useState, type ReactElement } from 'react';

import { useShowNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useConnection } from '../../hooks/useConnection';
import { useShare } from '../../hooks/useShare';
import { useStore } from '../../hooks/useStore';
import { formatCount } from '../../models/text/countText';
import { exportLog } from '../../services/terminal/exportLog';
import { OverflowMenu, type MenuAction } from '../common/ActionMenu';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { SerialSettingsDialog } from '../connection/SerialSettingsDialog';
import type { LogToolbarProps } from './LogToolbar';

function getToolbarActions({ display, actions }: LogToolbarProps): MenuAction[] {
  const otherOptions = display.options.filter(({ value }) => value !== display.value);
  const displayActions = otherOptions.map(({ value, label }): MenuAction => ({
    label: `${display.label}: ${label}`,
    icon: 'eye-outline',
    onPress: () => display.onChange(value),
  }));
  return [...actions, ...displayActions];
}

interface Props {
  /** The controls of a toolbar for which the screen has no room. */
  hiddenToolbar: LogToolbarProps | null;
  onClear: () => void;
}

export function TerminalMenu({ hiddenToolbar, onClear }: Props): ReactElement {
  const { platform, trafficLog, logCapture } = useServices();
  const { isCapturing } = useStore(logCapture);
  const connection = useConnection();
  const { addressNotation } = useSettings();
  const { shareFile } = useShare();
  const showNotice = useShowNotice();
  const [isPortDialogOpen, setIsPortDialogOpen] = useState(false);
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);

  function createLogFile(): Promise<string> {
    const entries = trafficLog.getEntries();
    showNotice(`Exporting ${formatCount(entries.length, 'line')}…`);
    return exportLog(platform, entries, connection, addressNotation);
  }

  const actions: MenuAction[] = [
    ...(hiddenToolbar ? getToolbarActions(hiddenToolbar) : []),
    isCapturing
      ? { label: 'End capture', icon: 'stop', onPress: () => logCapture.stop() }
      : {
          label: 'Capture to a file',
          icon: 'record-circle-outline',
          disabled: connection.state !== 'connected',
          onPress: () => logCapture.start(),
        },
    {
      label: 'Export log',
      icon: 'share-variant',
      onPress: () => void shareFile(createLogFile, 'text/plain'),
    },
    { label: 'Clear log', icon: 'delete-outline', onPress: () => setIsClearDialogOpen(true) },
  ];
  if (connection.transport === 'usb' && connection.state === 'connected') {
    actions.push({
      label: 'Serial settings',
      icon: 'tune',
      onPress: () => setIsPortDialogOpen(true),
    });
  }
  return (
    <>
      <OverflowMenu label="Terminal menu" actions={actions} />
      {isClearDialogOpen && (
        <ConfirmDialog
          title="Clear the log?"
          message="It is not saved. Export it first if you need it."
          confirmLabel="Clear"
          onConfirm={onClear}
          onDismiss={() => setIsClearDialogOpen(false)}
        />
      )}
      {isPortDialogOpen && <SerialSettingsDialog onDismiss={() => setIsPortDialogOpen(false)} />}
    </>
  );
}
