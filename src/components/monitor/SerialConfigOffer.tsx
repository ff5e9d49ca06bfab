import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useBootloaderGuard } from '../../hooks/useBootloaderGuard';
import { useConnection } from '../../hooks/useConnection';
import { usePortSettings } from '../../hooks/usePortSettings';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useSnapshot, useStore } from '../../hooks/useStore';
import type { Profile } from '../../models/schema/profile';
import {
  formatSerialConfig,
  isSameSerialConfig,
  type BusConfig,
} from '../../models/schema/serialConfig';
import { FRAMING_NAMES } from '../../models/text/frameText';
import { NoticeLine } from '../common/NoticeLine';

/** Returns whether a slave of the profile gives good responses at the connection's present settings. */
function useHasGoodResponses(profileId: string): boolean {
  const { readingFeed } = useServices();
  const { config, framing } = useConnection();
  const feedState = useStore(readingFeed);
  const hasGoodSlave = useSnapshot(readingFeed.statistics.subscribe, () =>
    readingFeed.statistics
      .getState()
      .slaves.some(({ health, successCount }) => health === 'responding' && successCount > 0),
  );
  return (
    hasGoodSlave &&
    feedState.profileId === profileId &&
    feedState.connection?.framing === framing &&
    isSameSerialConfig(feedState.connection.config, config)
  );
}

/** Shown while the connection's serial settings or framing differ from the profile's, unless they work. */
export function SerialConfigOffer({ profile }: { profile: Profile }): ReactElement | null {
  const { transport, config, framing } = useConnection();
  const { changeConfig, changeFraming } = usePortSettings();
  const { confirmChange, confirmDialog } = useBootloaderGuard();
  const canSend = useSendDisabledReason() === null;
  const hasGoodResponses = useHasGoodResponses(profile.id);
  // A BLE module has its own serial settings, which the app cannot change.
  const profileConfig = (transport === 'usb' && profile.serialConfig) || config;
  const hasOtherConfig = !isSameSerialConfig(config, profileConfig);
  const hasOtherFraming = framing !== profile.framing;
  if (!canSend || hasGoodResponses || !(hasOtherConfig || hasOtherFraming)) {
    return null;
  }

  function describeDifference(busConfig: BusConfig): string {
    const prefix = hasOtherConfig ? formatSerialConfig(busConfig) : 'Modbus';
    return hasOtherFraming ? `${prefix} ${FRAMING_NAMES[busConfig.framing]}` : prefix;
  }

  const target = { ...profileConfig, framing: profile.framing };
  const applyTarget = (): void =>
    void (hasOtherConfig ? changeConfig(target) : changeFraming(target.framing));
  return (
    <>
      <NoticeLine
        severity="info"
        title="Settings differ"
        message={`This profile is for ${describeDifference(target)}, but the ${hasOtherConfig ? 'adapter is at' : 'connection uses'} ${describeDifference({ ...config, framing })}.`}
        mainAction={{
          label: `Switch to ${describeDifference(target)}`,
          onPress: () => confirmChange([target], applyTarget),
        }}
      />
      {confirmDialog}
    </>
  );
}
