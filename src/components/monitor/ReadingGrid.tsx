import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useVisibleRegisters } from '../../hooks/useVisibleRegisters';
import { groupRegistersBySlave, type SlaveRegisters } from '../../models/monitor/pollPlan';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { splitIntoChunks } from '../../models/text/splitIntoChunks';
import { AppText } from '../common/AppText';
import { ReadingCard } from './ReadingCard';

const MIN_CARD_WIDTH = 160;
const CARD_GAP = 8;
/** Rows that only fly past during a scroll are not worth a request. */
const VIEWABILITY_CONFIG = { minimumViewTime: 100 };

/** children are shown above the cards, and scroll with them. */
interface Props extends PropsWithChildren {
  profile: Profile;
  width: number;
  onWrite: (register: RegisterDef) => void;
}

interface GridRow extends SlaveRegisters {
  type: 'heading' | 'cards';
}

function createRows(profile: Profile, columnCount: number): GridRow[] {
  const slaves = groupRegistersBySlave(profile);
  return slaves.flatMap(({ slaveId, registers }): GridRow[] => {
    const cardRows = splitIntoChunks(registers, columnCount).map((chunk): GridRow => ({
      type: 'cards',
      slaveId,
      registers: chunk,
    }));
    return slaves.length > 1 ? [{ type: 'heading', slaveId, registers }, ...cardRows] : cardRows;
  });
}

/** One card for each register, grouped by slave, in as many columns as fit. */
export function ReadingGrid({ profile, width, onWrite, children }: Props): ReactElement {
  const { poller } = useServices();
  const { fontScale } = useWindowDimensions();
  const availableWidth = width - 2 * layout.gutter + CARD_GAP;
  const columnCount = Math.max(
    1,
    Math.floor(availableWidth / (MIN_CARD_WIDTH * fontScale + CARD_GAP)),
  );
  const rows = useMemo(() => createRows(profile, columnCount), [profile, columnCount]);
  const [visibleRegisters, setVisibleRegisters] = useState<RegisterDef[]>([]);
  useVisibleRegisters(profile.id, visibleRegisters);
  return (
    <FlashList
      data={rows}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        setVisibleRegisters(
          viewableItems.flatMap(({ item }) => (item?.type === 'cards' ? item.registers : [])),
        )
      }
      refreshing={false}
      onRefresh={() => poller.refreshReadings(profile.id)}
      keyExtractor={({ type, registers }) => `${type}:${registers[0].id}`}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      renderItem={({ item: { type, slaveId, registers } }) =>
        type === 'heading' ? (
          <View style={[styles.row, styles.heading]}>
            <AppText variant="strong" role="heading">{`Slave ${slaveId}`}</AppText>
          </View>
        ) : (
          <View style={styles.row}>
            {Array.from({ length: columnCount }, (_, index) => (
              <View key={index} style={styles.cell}>
                {index < registers.length && (
                  <ReadingCard profile={profile} register={registers[index]} onWrite={onWrite} />
                )}
              </View>
            ))}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: CARD_GAP,
    paddingHorizontal: layout.gutter,
    paddingTop: 4,
    paddingBottom: CARD_GAP,
  },
  row: {
    flexDirection: 'row',
    gap: CARD_GAP,
    paddingHorizontal: layout.gutter,
    paddingBottom: CARD_GAP,
  },
  heading: { paddingTop: 4 },
  cell: { flex: 1 },
});
