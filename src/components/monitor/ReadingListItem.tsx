import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { getListedName, type MonitorItem } from '../../models/monitor/monitorItems';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { CountedHeading } from '../common/CountedHeading';
import { ReadingCard } from './ReadingCard';
import { SlaveTableHeader, SlaveTableRow, SlaveTableTitle } from './SlaveTableRows';
import { ReadingRow } from './ValueRow';

export const CARD_GAP = 8;

/** onOpen and onWrite must be memoised, or every value would render with the list. */
export interface ItemActions {
  onOpen: (register: RegisterDef) => void;
  /** Without it, no card has a Write button. */
  onWrite?: (register: RegisterDef) => void;
  onChooseColumns: (tableIndex: number) => void;
}

interface Props extends ItemActions {
  profile: Profile;
  item: MonitorItem;
  cardColumnCount: number;
}

export function ReadingListItem({
  profile,
  item,
  cardColumnCount,
  onOpen,
  onWrite,
  onChooseColumns,
}: Props): ReactElement {
  const { addressNotation } = useSettings();

  switch (item.type) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <CountedHeading title={item.title} count={item.count} />
        </View>
      );
    case 'row': {
      const [register] = item.registers;
      const name = getListedName(profile, register, item, addressNotation);
      return <ReadingRow profile={profile} register={register} name={name} onOpen={onOpen} />;
    }
    case 'cards':
      return (
        <View style={styles.cards}>
          {Array.from({ length: cardColumnCount }, (_, index) => (
            <View key={index} style={styles.cell}>
              {index < item.registers.length && (
                <ReadingCard
                  profile={profile}
                  register={item.registers[index]}
                  name={getListedName(profile, item.registers[index], item, addressNotation)}
                  onOpen={onOpen}
                  onWrite={onWrite}
                />
              )}
            </View>
          ))}
        </View>
      );
    case 'tableTitle':
      return (
        <SlaveTableTitle
          slaveIds={item.slaveIds}
          onChooseColumns={() => onChooseColumns(item.tableIndex)}
        />
      );
    case 'tableHeader':
      return <SlaveTableHeader registers={item.columnRegisters} />;
    case 'tableRow':
      return (
        <SlaveTableRow
          profile={profile}
          slaveId={item.slaveId}
          registers={item.registers}
          onOpen={onOpen}
        />
      );
  }
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: layout.gutter, paddingVertical: 6 },
  cards: {
    flexDirection: 'row',
    gap: CARD_GAP,
    paddingHorizontal: layout.gutter,
    paddingBottom: CARD_GAP,
  },
  cell: { flex: 1 },
});
