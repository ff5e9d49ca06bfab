import { useEffect } from 'react';

import { useProfiles } from '../context/ProfilesContext';
import { useQuickMessages } from '../context/QuickMessagesContext';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';

/** Writes each change of the saved data to storage, and passes the settings to the services. */
export function useSavedDataEffects(): void {
  const { storage, requestQueue, trafficLog, alarmTracker, platform } = useServices();
  const profiles = useProfiles();
  const quickMessages = useQuickMessages();
  const settings = useSettings();

  useEffect(() => {
    void storage.save({ profiles, quickMessages, settings });
  }, [storage, profiles, quickMessages, settings]);

  useEffect(() => {
    requestQueue.applySettings(settings);
    trafficLog.applySettings(settings);
    alarmTracker.applySettings(settings);
  }, [requestQueue, trafficLog, alarmTracker, settings]);

  useEffect(() => {
    void platform.display.setKeepAwake('settings', settings.keepAwake);
  }, [platform, settings.keepAwake]);
}
