import type { ReactElement } from 'react';

import { useConnection } from '../../hooks/useConnection';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { RowGroup } from '../form/RowGroup';
import { AdapterSettingsRows } from './AdapterSettingsRows';
import { PortSettingsRows } from './PortSettingsRows';

/** The settings of the adapter or module in the status bar. */
export function SerialSettingsDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { name, usbDevice } = useConnection();
  return (
    <AppDialog title={`Serial settings of ${name}`} dismissLabel="Close" onDismiss={onDismiss}>
      {usbDevice === null && (
        <AppText variant="hint" color="textSecondary">
          The baud rate is set in the module.
        </AppText>
      )}
      <RowGroup>
        {usbDevice ? <AdapterSettingsRows device={usbDevice} /> : <PortSettingsRows />}
      </RowGroup>
    </AppDialog>
  );
}
