import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useConnection } from '../../hooks/useConnection';
import { useListenActions } from '../../hooks/useListenActions';
import { useStore } from '../../hooks/useStore';
import { OverflowMenu, type MenuAction } from '../common/ActionMenu';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function ListenMenu(): ReactElement {
  const { sniffer } = useServices();
  const { status, entries } = useStore(sniffer);
  const { detectSettings, exportTraffic } = useListenActions();
  const isUsb = useConnection().transport === 'usb';
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);

  const isEmpty = entries.length === 0;
  const actions: MenuAction[] = [
    {
      label: 'Detect settings',
      icon: 'auto-fix',
      disabled: !isUsb || status !== 'listening',
      onPress: () => void detectSettings(),
    },
    {
      label: 'Export traffic',
      icon: 'share-variant',
      disabled: isEmpty,
      onPress: () => void exportTraffic(),
    },
    {
      label: 'Clear traffic',
      icon: 'delete-outline',
      disabled: isEmpty,
      onPress: () => setIsClearDialogOpen(true),
    },
  ];

  return (
    <>
      <OverflowMenu label="Listen menu" actions={actions} />
      {isClearDialogOpen && (
        <ConfirmDialog
          title="Clear the traffic?"
          message="It is not saved. Export it first if you need it."
          confirmLabel="Clear"
          onConfirm={() => sniffer.clearTraffic()}
          onDismiss={() => setIsClearDialogOpen(false)}
        />
      )}
    </>
  );
}
