import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useShowNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useConnection } from '../../hooks/useConnection';
import type { LogView } from '../../hooks/useLogView';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useShare } from '../../hooks/useShare';
import { useStore } from '../../hooks/useStore';
import type { LogEntry } from '../../models/terminal/logEntry';
import { formatCount } from '../../models/text/countText';
import {
  exportLog,
  exportReceivedText,
  selectReceivedEntries,
} from '../../services/terminal/exportLog';
import { resetBoard } from '../../services/terminal/resetBoard';
import { OverflowMenu, type MenuAction } from '../common/ActionMenu';
import { ConfirmDialog } from '../common/ConfirmDialog';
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
  view: LogView;
  /** The controls of a toolbar for which the screen has no room. */
  hiddenToolbar: LogToolbarProps | null;
}

export function TerminalMenu({ view, hiddenToolbar }: Props): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const { platform, trafficLog, logCapture } = services;
  const { isCapturing } = useStore(logCapture);
  const { state, transport } = useConnection();
  const isSendDisabled = useSendDisabledReason() !== null;
  const { addressNotation, showsTimestamps, showsLineEndings } = useSettings();
  const { shareFile } = useShare();
  const showNotice = useShowNotice();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function shareLog(exportEntries: typeof exportLog, entries: readonly LogEntry[]): void {
    void shareFile(() => {
      showNotice(`Exporting ${formatCount(entries.length, 'line')}…`);
      return exportEntries(platform, entries, addressNotation);
    }, 'text/plain');
  }

  async function handleReset(): Promise<void> {
    view.autoscroll.setState('live');
    trafficLog.addInfo('Pulsing DTR and RTS to reset the board');
    // A board with native USB drops the link when it resets, and then rejects the later steps.
    if (!(await resetBoard(services)) && services.connection.isConnected()) {
      trafficLog.addInfo('The reset failed');
      showNotice('This adapter cannot reset a board.');
    }
  }

  async function endCapture(): Promise<void> {
    logCapture.stop();
    if (await logCapture.waitUntilSaved()) {
      showNotice('The capture is in Recordings.');
    }
  }

  const resetAction: MenuAction = {
    label: 'Reset board',
    icon: 'restart',
    disabled: isSendDisabled,
    onPress: () => void handleReset(),
  };
  const actions: MenuAction[] = [
    ...(hiddenToolbar ? getToolbarActions(hiddenToolbar) : []),
    ...(transport === 'usb' && state === 'connected' ? [resetAction] : []),
    {
      label: 'Timestamps',
      icon: 'clock-outline',
      isChecked: showsTimestamps,
      startsGroup: true,
      onPress: () => view.changeDisplay({ showsTimestamps: !showsTimestamps }),
    },
    {
      label: 'Line endings',
      icon: 'keyboard-return',
      isChecked: showsLineEndings,
      onPress: () => view.changeDisplay({ showsLineEndings: !showsLineEndings }),
    },
    {
      label: 'Export log',
      icon: 'share-variant',
      startsGroup: true,
      onPress: () => shareLog(exportLog, view.getAllEntries()),
    },
    {
      label: 'Export received text',
      icon: 'text',
      onPress: () => shareLog(exportReceivedText, selectReceivedEntries(view.getAllEntries())),
    },
    { label: 'Clear log', icon: 'delete-outline', onPress: () => setIsConfirmingClear(true) },
    isCapturing
      ? { label: 'End capture', icon: 'stop', startsGroup: true, onPress: () => void endCapture() }
      : {
          label: 'Capture to a file',
          icon: 'record-circle-outline',
          startsGroup: true,
          disabled: state !== 'connected',
          onPress: () => logCapture.start(),
        },
    {
      label: 'Recordings',
      icon: 'folder-outline',
      onPress: () => navigation.navigate('Recordings'),
    },
  ];
  return (
    <>
      <OverflowMenu label="Terminal menu" actions={actions} />
      {isConfirmingClear && (
        <ConfirmDialog
          title="Clear the log?"
          message="It is not saved. Export it first if you need it."
          confirmLabel="Clear"
          onConfirm={view.clearLog}
          onDismiss={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}
