import { useMemo, useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useBootloaderGuard } from '../../hooks/useBootloaderGuard';
import { findRescaledDifference, type Comparison } from '../../models/commissioning/comparison';
import { createComparisonRows } from '../../models/commissioning/comparisonRows';
import { toggleKeys } from '../../models/lists/itemLists';
import type { Snapshot } from '../../models/schema/snapshot';
import { formatCount } from '../../models/text/countText';
import { getRegisterName } from '../../models/values/registerDisplay';
import type { ButtonAction } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { CardList } from '../common/CardList';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { DockedActions } from '../common/DockedActions';
import { ComparisonListRow } from './ComparisonListRow';

interface Props {
  snapshot: Snapshot;
  comparison: Comparison;
  compareAction: ButtonAction;
  otherSlaveAction: ButtonAction;
}

/** Lists the differences for selection. None is selected initially. */
export function ComparisonView({
  snapshot,
  comparison,
  compareAction,
  otherSlaveAction,
}: Props): ReactElement {
  const { connection, snapshotLoader, recordingGuard } = useServices();
  const { addressNotation } = useSettings();
  const { confirmChange, confirmDialog } = useBootloaderGuard();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [toggledKeys, setToggledKeys] = useState<ReadonlySet<string>>(new Set());
  const [isConfirming, setIsConfirming] = useState(false);
  const rows = useMemo(
    () => createComparisonRows(comparison, toggledKeys),
    [comparison, toggledKeys],
  );

  const { device, serialNumber, differences, equalCount, skippedRegisters } = comparison;
  const unitText = `Slave ${device.slaveId}${serialNumber ? ` (${serialNumber})` : ''}`;
  const totalCount = equalCount + differences.length + skippedRegisters.length;
  const countText = formatCount(selectedIds.size, 'value');
  const roleTexts = differences
    .filter(
      ({ register, needsExplicitSelection }) =>
        needsExplicitSelection && selectedIds.has(register.id),
    )
    .map(
      ({ register, savedText }) =>
        ` ${getRegisterName(register, addressNotation)} becomes ${savedText}.`,
    );
  const rescaledDifference = findRescaledDifference(comparison, selectedIds);
  const rescaleHint = rescaledDifference
    ? `Tick “${getRegisterName(rescaledDifference.register, addressNotation)}” too: its scale factor would change it.`
    : null;
  const writeAction = {
    label: selectedIds.size > 0 ? `Write ${countText}` : 'Tick the values to write',
    disabled: selectedIds.size === 0 || rescaleHint !== null,
    onPress: () => setIsConfirming(true),
  };

  function startWrites(): void {
    const writeSelection = (): void => void snapshotLoader.writeDifferences(selectedIds);
    const { config } = connection.getState();
    const linkConfigs = differences.flatMap(({ register, linkValue }) =>
      linkValue && selectedIds.has(register.id) ? { ...config, ...linkValue.setting } : [],
    );
    // A change of the slave ID or the serial settings stops polling.
    if (linkConfigs.length > 0) {
      confirmChange(linkConfigs, () => recordingGuard.confirmEnd(writeSelection));
    } else {
      writeSelection();
    }
  }

  return (
    <>
      <CardList
        data={rows}
        keyExtractor={({ key }) => key}
        header={
          <Banner
            severity={equalCount === totalCount ? 'success' : 'info'}
            title={
              differences.length > 0
                ? formatCount(differences.length, 'difference')
                : 'No differences to load'
            }
            message={`${unitText} matches “${snapshot.name}” in ${equalCount} of ${formatCount(totalCount, 'value')}.`}
            actions={[otherSlaveAction]}
          />
        }
        renderCard={(row) => (
          <ComparisonListRow
            row={row}
            selectedIds={selectedIds}
            onToggleSelection={(ids) => setSelectedIds((previous) => toggleKeys(previous, ids))}
            onToggleGroup={(key) => setToggledKeys((previous) => toggleKeys(previous, [key]))}
          />
        )}
      />
      <DockedActions
        hint={rescaleHint}
        actions={[differences.length > 0 ? writeAction : compareAction]}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Write ${countText} to slave ${device.slaveId}?`}
          message={`Each is written once and read back. A write can start a machine.${roleTexts.join('')}`}
          confirmLabel="Write"
          onConfirm={startWrites}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
      {confirmDialog}
    </>
  );
}
