import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackupSection } from '../components/backup/BackupSection';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { SerialConfigRows } from '../components/connection/SerialConfigRows';
import { LinkRow } from '../components/form/LinkRow';
import { NumberRow } from '../components/form/NumberRow';
import type { Option } from '../components/form/options';
import { RowGroup } from '../components/form/RowGroup';
import { Section } from '../components/form/Section';
import { SelectRow } from '../components/form/Select';
import { SwitchRow } from '../components/form/SwitchRow';
import { useSettings, useSettingsDispatch } from '../context/SettingsContext';
import { useNumberSettings } from '../hooks/useNumberSettings';
import { RESPONSE_TIMEOUT_RANGE_MS } from '../models/schema/profile';
import {
  ADDRESS_NOTATIONS,
  INTER_FRAME_RANGE_MS,
  LOG_LIMIT_RANGE,
  type Settings,
} from '../models/schema/settings';
import {
  ADDRESS_NOTATION_NAMES,
  formatAddress,
  type AddressNotation,
} from '../models/text/address';

const NOTATION_OPTIONS: Option<AddressNotation>[] = ADDRESS_NOTATIONS.map((value) => ({
  value,
  label: ADDRESS_NOTATION_NAMES[value],
}));

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const settings = useSettings();
  const dispatch = useSettingsDispatch();
  const { getRowProps, applyTypedValues } = useNumberSettings();
  const updateSettings = (changes: Partial<Settings>): void =>
    dispatch({ type: 'update', changes });
  return (
    <Screen title="Settings" hasSettingsButton={false}>
      <ScrollContent>
        <Section
          icon="tune"
          title="Default serial settings"
          description="For an adapter that you have not used yet. Each adapter then keeps its own."
        >
          <RowGroup>
            <SerialConfigRows
              config={settings.defaultConfig}
              onChange={(defaultConfig) => updateSettings({ defaultConfig })}
            />
          </RowGroup>
        </Section>
        <Section icon="swap-horizontal" title="Modbus">
          <RowGroup>
            <NumberRow
              {...getRowProps('interFrameMs')}
              label="Inter-frame gap"
              unit="ms"
              range={INTER_FRAME_RANGE_MS}
              hint="The pause before each request. It is never shorter than 3.5 characters."
            />
            <NumberRow
              {...getRowProps('responseTimeoutMs')}
              label="Response timeout"
              unit="ms"
              range={RESPONSE_TIMEOUT_RANGE_MS}
              hint="For the Builder and quick messages. Each profile has its own."
            />
            <SelectRow
              label="Addresses"
              hint={`The first holding register is shown as ${formatAddress({ fc: 3, address: 0 }, settings.addressNotation)}.`}
              value={settings.addressNotation}
              options={NOTATION_OPTIONS}
              onChange={(addressNotation) => updateSettings({ addressNotation })}
            />
            <SwitchRow
              label="Allow slave IDs 0 and 248–255"
              hint="ID 0 writes to every device. Some devices answer 248 or 255 whatever their own ID."
              value={settings.allowReservedSlaveIds}
              onChange={(allowReservedSlaveIds) => updateSettings({ allowReservedSlaveIds })}
            />
          </RowGroup>
        </Section>
        <Section icon="cellphone" title="App">
          <RowGroup>
            <NumberRow
              {...getRowProps('logLimit')}
              label="Log limit"
              unit="lines"
              range={LOG_LIMIT_RANGE}
              hint="Past this, the oldest lines are dropped."
            />
            <SwitchRow
              label="Keep screen awake"
              hint="It stays on anyway while you scan, repeat, or monitor without recording."
              value={settings.keepAwake}
              onChange={(keepAwake) => updateSettings({ keepAwake })}
            />
            <LinkRow
              icon="information-outline"
              title="About Twinlead"
              details={['Privacy, wiring and version']}
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Section>
        <BackupSection onBeforeBackup={applyTypedValues} />
      </ScrollContent>
    </Screen>
  );
}
