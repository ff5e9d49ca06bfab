import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useConnection } from '../../hooks/useConnection';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useNextFrameValue } from '../../hooks/useNextFrameValue';
import { useOpenDiscoveredProfile } from '../../hooks/useOpenDiscoveredProfile';
import { useStore } from '../../hooks/useStore';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import { getBusConfig, hasBusConfig } from '../../models/connection/connectionState';
import type { RegisterScanTarget } from '../../models/discovery/registerScan';
import {
  hasRowChanged,
  listScanRows,
  listSelectedRows,
  toggleRow,
} from '../../models/discovery/scanRows';
import { parseSearchValue } from '../../models/discovery/valueSearch';
import type { RegisterScanState } from '../../services/discovery/registerScan/registerScanState';
import { AppButton, type ButtonAction } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { CardList } from '../common/CardList';
import { CountedHeading } from '../common/CountedHeading';
import { ScrollContent } from '../common/ScrollContent';
import { NumberTextRow } from '../form/NumberTextRow';
import { RowGroup } from '../form/RowGroup';
import { SwitchRow } from '../form/SwitchRow';
import { RegisterScanStatus } from './RegisterScanStatus';
import { ScannedRegisterRow } from './ScannedRegisterRow';
import { ToolActions } from './ToolActions';

interface Props {
  scan: RegisterScanState;
  target: RegisterScanTarget;
  onNewScan: () => void;
}

/** In landscape, the controls and buttons move to a side panel and leave the height to the rows. */
export function RegisterScanResults({ scan, target, onNewScan }: Props): ReactElement {
  const scanner = useServices().registerScanner;
  const openProfile = useOpenDiscoveredProfile();
  const isLandscape = useIsLandscape();
  const { view } = scanner;
  const { searchText, showsChangesOnly, selection } = useStore(view);
  const { registers, requiresPairs, status, hasReadAgain, connection } = scan;
  const { slaveId, fc, firstAddress } = target;
  const currentConfig = getBusConfig(useConnection());
  // At other serial settings, the slave ID can belong to another device.
  const canReadAgain =
    registers.length > 0 && connection !== null && hasBusConfig(connection, currentConfig);
  const startAction: ButtonAction = canReadAgain
    ? { label: 'Read again', icon: 'refresh', onPress: () => void scanner.readAgain() }
    : { label: 'Start', onPress: () => void scanner.start(target) };

  const deferredText = useNextFrameValue(searchText.trim());
  const parsedSearch = useMemo(
    () => (deferredText ? parseSearchValue(deferredText) : null),
    [deferredText],
  );
  const searchValue = parsedSearch?.value;
  const allRows = useMemo(
    () => listScanRows({ firstAddress, registers, requiresPairs }, selection, searchValue),
    [firstAddress, registers, requiresPairs, selection, searchValue],
  );
  const changedRows = useMemo(
    () => (hasReadAgain ? allRows.filter(hasRowChanged) : []),
    [allRows, hasReadAgain],
  );
  const rows = showsChangesOnly ? changedRows : allRows;

  function makeProfile(): void {
    const profileRows = selection.size > 0 ? listSelectedRows(allRows, selection) : rows;
    openProfile({
      slaveId,
      serialConfig: connection?.transport === 'usb' ? connection.config : null,
      framing: connection?.framing,
      registers: profileRows.map(({ address, format }) => ({ slaveId, fc, address, ...format })),
    });
  }

  function describeSelection(): string {
    if (selection.size > 0) {
      return `${selection.size} selected for the profile`;
    }
    return rows.length > 0 ? 'Select rows, or use them all' : 'None to show';
  }

  const controls = (
    <>
      <RegisterScanStatus scan={scan} target={target} startLabel={startAction.label} />
      {registers.length > 0 && (
        <RowGroup>
          {!isBitFunctionCode(fc) && (
            <NumberTextRow
              label="Find a value"
              placeholder="e.g. 23.5"
              text={searchText}
              onChangeText={(text) => view.updateState({ searchText: text })}
              error={parsedSearch?.error}
            />
          )}
          {hasReadAgain && (
            <SwitchRow
              label={`Only changed (${changedRows.length})`}
              value={showsChangesOnly}
              onChange={(isOn) => view.updateState({ showsChangesOnly: isOn })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
  const header = (
    <>
      {!isLandscape && controls}
      <View style={styles.heading}>
        <View style={styles.fill}>
          <CountedHeading title={searchValue ? 'Matches' : 'Addresses'} count={rows.length} />
          <AppText variant="detail" color="textSecondary">
            {describeSelection()}
          </AppText>
        </View>
        <AppButton variant="text" label="New scan" onPress={onNewScan} />
      </View>
    </>
  );

  return (
    <View style={[styles.fill, isLandscape && styles.split]}>
      <CardList
        data={rows}
        keyExtractor={({ address }) => String(address)}
        header={header}
        renderCard={(row) => (
          <ScannedRegisterRow
            fc={fc}
            row={row}
            isSelected={selection.has(row.address)}
            onToggle={() => view.updateState({ selection: toggleRow(selection, row) })}
          />
        )}
      />
      <View style={isLandscape && styles.sidePanel}>
        {isLandscape && <ScrollContent>{controls}</ScrollContent>}
        <ToolActions
          isRunning={status === 'running'}
          startAction={startAction}
          onStop={() => void scanner.stop()}
          onMakeProfile={selection.size > 0 || rows.length > 0 ? makeProfile : undefined}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  sidePanel: { width: 320 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
