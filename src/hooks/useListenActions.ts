import { useShowNotice } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import type { ObservedRange } from '../models/discovery/busTraffic';
import { listObservedRegisters } from '../models/discovery/discoveredProfile';
import { formatTraffic } from '../models/discovery/trafficText';
import { formatBusConfig } from '../models/schema/serialConfig';
import { createFileName } from '../models/text/fileName';
import { useOpenDiscoveredProfile } from './useOpenDiscoveredProfile';
import { useOpenTab } from './useOpenTab';
import { usePortSettings } from './usePortSettings';
import { useShare } from './useShare';

const OTHER_MASTER_NOTE = 'Disconnect the other master before you poll this bus.';

interface ListenActions {
  /** Saves the detected settings for the adapter. */
  detectSettings: () => Promise<void>;
  exportTraffic: () => Promise<void>;
  /** ranges must include an answered one. Listen stops, so that the profile can be polled. */
  makeProfile: (ranges: ObservedRange[]) => void;
  /**
   * Opens Monitor with the other master's traffic as the source of a saved profile's readings: that
   * from the monotonic time trafficStartMs, or all of it by default.
   */
  listenInMonitor: (profileId: string, trafficStartMs?: number) => void;
}

export function useListenActions(): ListenActions {
  const { sniffer, clock, connection, profileListener, readingFeed, recordingGuard } =
    useServices();
  const { openMonitor } = useOpenTab();
  const { addressNotation } = useSettings();
  const { changeConfig } = usePortSettings();
  const { shareText } = useShare();
  const openProfile = useOpenDiscoveredProfile();
  const showNotice = useShowNotice();

  async function detectSettings(): Promise<void> {
    const previousState = connection.getState();
    const result = await sniffer.detectConfig();
    if (result === 'notFound') {
      showNotice('No setting gave readable Modbus frames. Try swapping A and B.');
    } else if (result !== 'cancelled' && (await changeConfig(result, previousState))) {
      // A receiver cannot count stop bits, and some ignore parity, so the bus may differ in those.
      showNotice(`The traffic is readable at ${formatBusConfig(result)}.`);
    }
  }

  function exportTraffic(): Promise<void> {
    const text = formatTraffic(sniffer.getState().entries, addressNotation);
    return shareText(createFileName('Bus traffic', clock.getEpochMs(), 'txt'), text, 'text/plain');
  }

  function makeProfile(ranges: ObservedRange[]): void {
    const registers = listObservedRegisters(ranges);
    const { serialConfig } = sniffer.getState().trafficSettings;
    if (
      openProfile({
        slaveId: registers[0].slaveId,
        serialConfig,
        framing: ranges[0].latestEntry.framing,
        registers,
        note: OTHER_MASTER_NOTE,
      })
    ) {
      void sniffer.stop();
      showNotice(OTHER_MASTER_NOTE);
    }
  }

  function listenInMonitor(profileId: string, trafficStartMs = -Infinity): void {
    if (readingFeed.getActiveId() === profileId && readingFeed.getState().source === 'listener') {
      openMonitor(profileId);
      return;
    }
    recordingGuard.confirmEnd(() => {
      void profileListener.start(profileId, trafficStartMs);
      openMonitor(profileId);
    });
  }

  return { detectSettings, exportTraffic, makeProfile, listenInMonitor };
}
