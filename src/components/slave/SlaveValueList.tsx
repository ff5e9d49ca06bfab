import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { useNextFrameValue } from '../../hooks/useNextFrameValue';
import { useSlaveSample } from '../../hooks/useSlaveSample';
import {
  createSectionItems,
  getListedName,
  type MonitorItem,
} from '../../models/monitor/monitorItems';
import {
  createRegisterSections,
  EMPTY_REGISTER_FILTER,
  filterSections,
} from '../../models/monitor/registerSections';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { formatValueWithUnit, getValueDisplay } from '../../models/values/registerDisplay';
import { CountedHeading } from '../common/CountedHeading';
import { EmptyState } from '../common/EmptyState';
import { ValueRow, type ReadingProps } from '../monitor/ValueRow';
import { SetValueDialog } from './SetValueDialog';

const NO_MATCH_TEXT = { title: 'No register matches', hint: 'Try fewer words, or an address.' };
const NO_REGISTERS_TEXT = {
  title: 'No registers yet',
  hint: 'Add some with Edit profile in the menu.',
};

function SlaveValueRow({ profile, register, name, onOpen }: ReadingProps): ReactElement {
  const sample = useSlaveSample(profile, register);
  const { text, unit } = getValueDisplay(register, sample);
  const display = {
    text: text || '--',
    unit,
    color: 'action' as const,
    notableStatus: null,
    description: formatValueWithUnit(register, sample),
  };
  return <ValueRow name={name} display={display} onPress={() => onOpen(register)} />;
}

/** The values that the phone answers with, on Monitor's rows. A tap changes one. */
export function SlaveValueList({
  profile,
  query,
}: {
  profile: Profile;
  query: string;
}): ReactElement {
  const { addressNotation } = useSettings();
  const deferredQuery = useNextFrameValue(query);
  const [editedRegister, setEditedRegister] = useState<RegisterDef | null>(null);
  const items = useMemo(() => {
    const filter = { ...EMPTY_REGISTER_FILTER, query: deferredQuery };
    const sections = filterSections(
      createRegisterSections(profile),
      filter,
      new Set(),
      addressNotation,
    );
    return createSectionItems(sections, 'row', 1);
  }, [profile, deferredQuery, addressNotation]);

  function renderItem({ item }: { item: MonitorItem }): ReactElement | null {
    if (item.type === 'row') {
      const [register] = item.registers;
      const name = getListedName(profile, register, item, addressNotation);
      return (
        <SlaveValueRow
          profile={profile}
          register={register}
          name={name}
          onOpen={setEditedRegister}
        />
      );
    }
    return item.type === 'heading' ? (
      <View style={styles.heading}>
        <CountedHeading title={item.title} count={item.count} />
      </View>
    ) : null;
  }

  if (items.length === 0) {
    return (
      <EmptyState icon="gauge-empty" {...(deferredQuery ? NO_MATCH_TEXT : NO_REGISTERS_TEXT)} />
    );
  }
  return (
    <>
      <FlashList
        // A new query starts at the top.
        key={deferredQuery}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={renderItem}
      />
      {editedRegister && (
        <SetValueDialog
          profile={profile}
          register={editedRegister}
          onDismiss={() => setEditedRegister(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: layout.gutter, paddingVertical: 6 },
});
