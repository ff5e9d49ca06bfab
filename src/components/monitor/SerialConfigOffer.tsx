import type { ReactElement } from 'react';

import { useConnection } from '../../hooks/useConnection';
import { usePortSettings } from '../../hooks/usePortSettings';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import type { Profile } from '../../models/schema/profile';
import { formatSerialConfig, isSameSerialConfig } from '../../models/schema/serialConfig';
import { Banner } from '../common/Banner';

/** Shown while the USB port's serial settings differ from the profile's. */
export function SerialConfigOffer({ profile }: { profile: Profile }): ReactElement | null {
  const { transport, config } = useConnection();
  const { changeConfig } = usePortSettings();
  const canChangePort = useSendDisabledReason() === null && transport === 'usb';
  const { serialConfig } = profile;
  if (!canChangePort || serialConfig === null || isSameSerialConfig(config, serialConfig)) {
    return null;
  }
  const profileText = formatSerialConfig(serialConfig);
  return (
    <Banner
      severity="info"
      message={`This profile is for ${profileText}, but the adapter is at ${formatSerialConfig(config)}.`}
      actions={[
        { label: `Switch to ${profileText}`, onPress: () => void changeConfig(serialConfig) },
      ]}
    />
  );
}
