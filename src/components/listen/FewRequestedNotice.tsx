import { type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { type Profile } from '../../models/schema/profile';
import { isReadableRegister } from '../../models/schema/register';
import { formatCount } from '../../models/text/countText';
import { NoticeLine } from '../common/NoticeLine';

/** Offers a filter if the master reads less than half of profile, which must be the profile of the feed. */
export function FewRequestedNotice({
  profile,
  onShow,
}: {
  profile: Profile;
  onShow: () => void;
}): ReactElement | null {
  const unrequestedCount = useStore(useServices().readingFeed.readings.unrequestedIds).size;
  const registerCount = profile.registers.filter(isReadableRegister).length;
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
