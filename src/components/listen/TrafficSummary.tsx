import { useState, type ReactElement } from 'react';

import { useProfiles } from '../../context/ProfilesContext';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { getSlaveRangeKey } from '../../modbus/pdu/addressRange';
import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import type { ObservedRange, ObservedWrite, TrafficEntry } from '../../models/discovery/busTraffic';
import type { Profile } from '../../models/schema/profile';
import type { ValueBlock } from '../../models/values/valueBlock';
import type { ObservedSlave } from '../../services/discovery/sniffer/TrafficRecord';
import { RegisterInspector } from '../builder/RegisterInspector';
import { AppText } from '../common/AppText';
import { CardList } from '../common/CardList';
import { RangeCard } from './RangeCard';
import { SlaveHeading } from './SlaveHeading';
import { WriteCard } from './WriteCard';

type SummaryItem = { key: string } & (
  | { type: 'slave'; slave: ObservedSlave }
  | { type: 'range'; range: ObservedRange }
  | { type: 'write'; write: ObservedWrite }
  | { type: 'broadcastHeading' }
);

interface Props {
  slaves: ObservedSlave[];
  writes: ObservedWrite[];
}

function listItems({ slaves, writes }: Props): SummaryItem[] {
  const listWrites = (slaveId: number): SummaryItem[] =>
    writes
      .filter((write) => write.slaveId === slaveId)
      .map((write) => ({ type: 'write', key: getSlaveRangeKey(write), write }));
  const slaveItems = slaves.flatMap((slave): SummaryItem[] => [
    { type: 'slave', key: `${slave.slaveId}`, slave },
    ...slave.ranges.map((range): SummaryItem => ({
      type: 'range',
      key: getSlaveRangeKey(range),
      range,
    })),
    ...listWrites(slave.slaveId),
  ]);
  const broadcasts = listWrites(BROADCAST_SLAVE_ID);
  return broadcasts.length > 0
    ? [...slaveItems, { type: 'broadcastHeading', key: '' }, ...broadcasts]
    : slaveItems;
}

/** Each slave, with the latest values of the ranges that its master reads and writes. */
export function TrafficSummary(props: Props): ReactElement {
  const profiles = useProfiles();
  const { profileListener, sniffer } = useServices();
  const assignments = useStore(profileListener.assignmentsBySlaveId);
  const [inspectedBlock, setInspectedBlock] = useState<ValueBlock | null>(null);
  const findSlaveProfile = (slaveId: number): Profile | undefined =>
    profiles.find(({ id }) => id === assignments.get(slaveId)?.profileId);

  function findEntryProfile(slaveId: number, entry: TrafficEntry | null): Profile | undefined {
    const startMs = assignments.get(slaveId)?.startMs ?? Infinity;
    return entry !== null && entry.startMs >= startMs ? findSlaveProfile(slaveId) : undefined;
  }

  function renderItem(item: SummaryItem): ReactElement {
    switch (item.type) {
      case 'slave':
        return (
          <SlaveHeading
            slave={item.slave}
            profile={findSlaveProfile(item.slave.slaveId)}
            trafficStartMs={assignments.get(item.slave.slaveId)?.startMs}
          />
        );
      case 'range':
        return (
          <RangeCard
            range={item.range}
            profile={findEntryProfile(item.range.slaveId, item.range.latestOkEntry)}
            onInspect={setInspectedBlock}
          />
        );
      case 'write':
        return (
          <WriteCard
            write={item.write}
            profile={findEntryProfile(item.write.slaveId, item.write.latestEntry)}
          />
        );
      case 'broadcastHeading':
        return (
          <AppText variant="title" role="heading">
            Broadcasts
          </AppText>
        );
    }
  }

  return (
    <>
      <CardList
        data={listItems(props)}
        keyExtractor={({ type, key }) => `${type}:${key}`}
        getItemType={({ type }) => type}
        renderCard={renderItem}
      />
      {inspectedBlock && (
        <RegisterInspector
          isObserved
          initialBlock={inspectedBlock}
          profileSettings={sniffer.getState().trafficSettings}
          onDismiss={() => setInspectedBlock(null)}
        />
      )}
    </>
  );
}
