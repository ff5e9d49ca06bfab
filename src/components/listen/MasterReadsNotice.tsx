import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSnapshot, useStore } from '../../hooks/useStore';
import { MIN_UNREADABLE_RUN_LENGTH } from '../../models/discovery/busTraffic';
import { type Profile } from '../../models/schema/profile';
import { isReadableRegister } from '../../models/schema/register';
import { formatCount } from '../../models/text/countText';
import { NoticeLine } from '../common/NoticeLine';

/**
 * Warns if the master's reads cannot be decoded, and offers a filter if they cover less than half of
 * profile, which must be the profile of the feed.
 */
export function MasterReadsNotice({
  profile,
  onShow,
}: {
  profile: Profile;
  onShow: () => void;
}): ReactElement | null {
  const navigation = useNavigation();
  const { readingFeed, sniffer } = useServices();
  const unrequestedCount = useStore(readingFeed.readings.unrequestedIds).size;
  const isUnreadable = useSnapshot(
    sniffer.subscribe,
    () => sniffer.getState().unreadableRunLength >= MIN_UNREADABLE_RUN_LENGTH,
  );
  const trafficAction = {
    label: 'Show',
    accessibilityLabel: 'Show the traffic',
    onPress: () => navigation.navigate('Listen', undefined, { pop: true }),
  };
  if (isUnreadable) {
    return (
      <NoticeLine severity="warning" title="The traffic is unreadable" mainAction={trafficAction} />
    );
  }
  const registerCount = profile.registers.filter(isReadableRegister).length;
  if (unrequestedCount === registerCount) {
    return (
      <NoticeLine severity="info" title="No register read so far" mainAction={trafficAction} />
    );
  }
  return unrequestedCount > registerCount / 2 ? (
    <NoticeLine
      severity="info"
      title={`The master reads ${registerCount - unrequestedCount} of ${formatCount(registerCount, 'register')}`}
      mainAction={{
        label: 'Show',
        accessibilityLabel: 'Show what the master reads',
        onPress: onShow,
      }}
    />
  ) : null;
}
