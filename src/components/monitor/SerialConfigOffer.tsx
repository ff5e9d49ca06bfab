import type { ReactElement } from 'react';

import { useConnection } from '../../hooks/useConnection';
import { usePortSettings } from '../../hooks/usePortSettings';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import type { Profile } from '../../models/schema/profile';
import {
  formatSerialConfig,
  isSameSerialConfig,
  type BusConfig,
} from '../../models/schema/serialConfig';
import { FRAMING_NAMES } from '../../models/text/frameText';
import { Banner } from '../common/Banner';

/** Shown while the connection's serial settings or framing differ from the profile's. */
export function SerialConfigOffer({ profile }: { profile: Profile }): ReactElement | null {
  const { transport, config, framing } = useConnection();
  const { changeConfig, changeFraming } = usePortSettings();
  const canSend = useSendDisabledReason() === null;
  // A BLE module has its own serial settings, which the app cannot change.
  const profileConfig = (transport === 'usb' && profile.serialConfig) || config;
  const hasOtherConfig = !isSameSerialConfig(config, profileConfig);
  const hasOtherFraming = framing !== profile.framing;
  if (!canSend || !(hasOtherConfig || hasOtherFraming)) {
    return null;
  }

  function describeDifference(busConfig: BusConfig): string {
    const prefix = hasOtherConfig ? formatSerialConfig(busConfig) : 'Modbus';
    return hasOtherFraming ? `${prefix} ${FRAMING_NAMES[busConfig.framing]}` : prefix;
  }

  const target = { ...profileConfig, framing: profile.framing };
  return (
    <Banner
      severity="info"
      message={`This profile is for ${describeDifference(target)}, but the ${hasOtherConfig ? 'adapter is at' : 'connection uses'} ${describeDifference({ ...config, framing })}.`}
      actions={[
        {
          label: `Switch to ${describeDifference(target)}`,
          onPress: () =>
            void (hasOtherConfig ? changeConfig(target) : changeFraming(target.framing)),
        },
      ]}
    />
  );
}
