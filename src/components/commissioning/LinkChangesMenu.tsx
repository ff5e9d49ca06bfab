import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useShare } from '../../hooks/useShare';
import { useStore } from '../../hooks/useStore';
import { formatLinkChangesCsv } from '../../models/commissioning/describeLinkChange';
import { createFileName } from '../../models/text/fileName';
import { OverflowMenu } from '../common/ActionMenu';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function LinkChangesMenu(): ReactElement {
  const { savedData, linkChanger, clock } = useServices();
  const changes = useStore(savedData.linkChanges);
  const disabled = useStore(linkChanger).status === 'running' || changes.length === 0;
  const { shareText } = useShare();
  const [isConfirming, setIsConfirming] = useState(false);

  function shareList(): void {
    const fileName = createFileName('Configured devices', clock.getEpochMs(), 'csv');
    void shareText(fileName, formatLinkChangesCsv(changes), 'text/csv');
  }

  return (
    <>
      <OverflowMenu
        label="List menu"
        actions={[
          { label: 'Share as CSV', icon: 'share-variant', disabled, onPress: shareList },
          {
            label: 'Clear the list',
            icon: 'delete-outline',
            disabled,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Clear the list?"
          message="The devices keep their settings."
          confirmLabel="Clear"
          onConfirm={() => linkChanger.clearChanges()}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
