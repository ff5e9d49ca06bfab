import { useServices } from '../context/ServicesContext';
import { useIsListening } from './useIsListening';
import { useLockPurpose } from './useLockPurpose';
import { useSendDisabledReason } from './useSendDisabledReason';

interface FeedControls {
  isListening: boolean;
  /** Why the feed cannot be started now, in the user's words, or null. */
  disabledReason: string | null;
  startFeed: () => Promise<void>;
  stopFeed: () => void;
}

/** Starts and stops the source of a profile's readings: Listen in the listening mode, and otherwise polling. */
export function useFeedControls(profileId: string): FeedControls {
  const { poller, profileListener, sniffer } = useServices();
  const isListening = useIsListening(profileId);
  const isListenOn = useLockPurpose() === 'listen';
  const sendDisabledReason = useSendDisabledReason();
  return {
    isListening,
    disabledReason: isListenOn ? null : sendDisabledReason,
    startFeed: async () =>
      isListening ? await profileListener.start(profileId) : poller.start(profileId),
    stopFeed: () => (isListening ? void sniffer.stop() : poller.stop()),
  };
}
