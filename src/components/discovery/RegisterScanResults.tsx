import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConnection } from '../../hooks/useConnection';
import { useOpenDiscoveredProfile } from '../../hooks/useOpenDiscoveredProfile';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import { hasChanged, type RegisterScanTarget } from '../../models/discovery/registerScan';
import {
  findValueMatches,
  parseSearchValue,
  type MatchFormat,
} from '../../models/discovery/valueSearch';
import type {
  RegisterScanner,
  RegisterScanState,
} from '../../services/discovery/registerScan/RegisterScanner';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { CardList } from '../common/CardList';
import { CountedHeading } from '../common/CountedHeading';
import { NumberTextRow } from '../form/NumberTextRow';
import { RowGroup } from '../form/RowGroup';
import { SwitchRow } from '../form/SwitchRow';
import { RegisterScanStatus } from './RegisterScanStatus';
import { ScannedRegisterRow } from './ScannedRegisterRow';
import { ToolActions } from './ToolActions';

interface Props {
  scanner: RegisterScanner;
  scan: RegisterScanState;
  target: RegisterScanTarget;
}

export function RegisterScanResults({ scanner, scan, target }: Props): ReactElement {
  const { transport, config } = useConnection();
  const openProfile = useOpenDiscoveredProfile();
  const [searchText, setSearchText] = useState('');
  const [showsChangesOnly, setShowsChangesOnly] = useState(false);
  // A row keeps the format that it matched when it was selected.
  const [selection, setSelection] = useState(new Map<number, MatchFormat | undefined>());
  const { registers, status, readCount } = scan;
  const { slaveId, fc } = target;

  const deferredText = useDeferredValue(searchText.trim());
  const parsedSearch = useMemo(
    () => (deferredText ? parseSearchValue(deferredText) : null),
    [deferredText],
  );
  const matches = useMemo(
    () => parsedSearch?.value && findValueMatches(registers, parsedSearch.value),
    [registers, parsedSearch],
  );
  const rows = useMemo(
    () =>
      registers.filter(
        (register) =>
          (matches?.has(register.address) ?? true) && (!showsChangesOnly || hasChanged(register)),
      ),
    [registers, matches, showsChangesOnly],
  );

  function toggleAddress(address: number): void {
    const changedSelection = new Map(selection);
    if (selection.has(address)) {
      changedSelection.delete(address);
    } else {
      changedSelection.set(address, matches?.get(address)?.format);
    }
    setSelection(changedSelection);
  }

  function makeProfile(): void {
    const profileRows =
      selection.size > 0 ? registers.filter(({ address }) => selection.has(address)) : rows;
    openProfile({
      slaveId,
      serialConfig: transport === 'usb' ? config : null,
      registers: profileRows.map(({ address }) => ({
        slaveId,
        fc,
        address,
        ...(selection.get(address) ?? matches?.get(address)?.format),
      })),
    });
  }

  function describeSelection(): string {
    if (selection.size > 0) {
      return `${selection.size} selected for the profile`;
    }
    return rows.length > 0 ? 'Select rows, or use them all' : 'None to show';
  }

  const header = (
    <>
      <RegisterScanStatus scan={scan} target={target} />
      {registers.length > 0 && (
        <RowGroup>
          {!isBitFunctionCode(fc) && (
            <NumberTextRow
              label="Find a value"
              placeholder="e.g. 23.5"
              text={searchText}
              onChangeText={setSearchText}
              error={parsedSearch?.error}
            />
          )}
          {readCount > 1 && (
            <SwitchRow
              label={`Only changed (${registers.filter(hasChanged).length})`}
              value={showsChangesOnly}
              onChange={setShowsChangesOnly}
            />
          )}
        </RowGroup>
      )}
      <View style={styles.heading}>
        <View style={styles.title}>
          <CountedHeading title={matches ? 'Matches' : 'Addresses'} count={rows.length} />
          <AppText variant="detail" color="textSecondary">
            {describeSelection()}
          </AppText>
        </View>
        <AppButton variant="text" label="New scan" onPress={() => void scanner.reset()} />
      </View>
    </>
  );

  return (
    <>
      <CardList
        data={rows}
        keyExtractor={({ address }) => String(address)}
        header={header}
        renderCard={(register) => (
          <ScannedRegisterRow
            fc={fc}
            register={register}
            match={matches?.get(register.address)}
            isSelected={selection.has(register.address)}
            onToggle={() => toggleAddress(register.address)}
          />
        )}
      />
      <ToolActions
        isRunning={status === 'running'}
        startAction={
          registers.length > 0
            ? { label: 'Read again', icon: 'refresh', onPress: () => void scanner.readAgain() }
            : { onPress: () => void scanner.start(target) }
        }
        onStop={() => void scanner.stop()}
        onMakeProfile={selection.size > 0 || rows.length > 0 ? makeProfile : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
