import { useServices } from '../context/ServicesContext';
import { useIsListening } from './useIsListening';
import { useListenDisabledReason } from './useSendDisabledReason';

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
  const disabledReason = useListenDisabledReason();
  return {
    isListening,
    disabledReason,
    startFeed: async () =>
      isListening ? await profileListener.start(profileId) : poller.start(profileId),
    stopFeed: () => (isListening ? void sniffer.stop() : poller.stop()),
  };
}
