import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSendBlocker } from '../../hooks/useSendBlocker';
import { useStore } from '../../hooks/useStore';
import type { Profile } from '../../models/profile';
import { DockedActions } from '../common/DockedActions';

export function PollActions({ profile }: { profile: Profile }): ReactElement {
  const { poller } = useServices();
  const { status, profile: lastProfile } = useStore(poller);
  const blocker = useSendBlocker();
  const polledProfile = status === 'stopped' ? null : lastProfile;

  if (polledProfile?.id === profile.id) {
    return (
      <DockedActions
        actions={[
          {
            label: 'Stop',
            icon: 'stop',
            variant: 'outlined',
            color: 'textPrimary',
            onPress: () => poller.stop(),
          },
        ]}
      />
    );
  }
  return (
    <DockedActions
      hint={blocker ?? (polledProfile && `Start stops the polling of ${polledProfile.name}`)}
      actions={[
        {
          label: 'Start',
          icon: 'play',
          color: 'success',
          disabled: blocker !== null,
          onPress: () => poller.start(profile),
        },
      ]}
    />
  );
}
