import type { BackgroundActivities } from '../background/BackgroundActivities';
import { keepAwakeWhile } from '../keepAwakeWhile';
import type { Poller } from '../monitor/Poller';
import { Store } from '../Store';
import type { Recorder } from './Recorder';
import type { RecordingServices } from './RecordingSession';

interface UnattendedServices extends RecordingServices {
  backgroundActivities: BackgroundActivities;
  poller: Poller;
  recorder: Recorder;
}

/** Polling keeps the screen on. A recording leaves that to backgroundActivities, to save the battery. */
function keepAwakeWhileMonitoring({ platform, readingFeed, recorder }: UnattendedServices): void {
  const isMonitoring = new Store(false);
  const updateState = (): void =>
    isMonitoring.setState(readingFeed.getActiveId() !== null && !recorder.getState().isRecording);
  readingFeed.subscribe(updateState);
  recorder.subscribe(updateState);
  keepAwakeWhile(platform.display, isMonitoring, Boolean);
}

/** Makes a recording outlast a locked phone, a dropped adapter and noise on the bus. */
export function configureUnattendedRecording(services: UnattendedServices): void {
  const { backgroundActivities, poller, readingFeed, recorder, requestQueue } = services;

  function applyPolicy(): void {
    const { isRecording } = recorder.getState();
    requestQueue.otherMasterGuard.setUnattended(isRecording);
    poller.setPolicy({
      waitsForReconnect: isRecording,
      runsInBackground: isRecording && backgroundActivities.isServiceRunning(),
    });
  }

  backgroundActivities.registerActivity(recorder, ({ isRecording }) => {
    const profile = isRecording ? readingFeed.getProfile() : null;
    const { pauseReason } = readingFeed.getState();
    return (
      profile && {
        kind: 'recording',
        profileId: profile.id,
        profileName: profile.name,
        pauseReason,
      }
    );
  });
  readingFeed.subscribe(() => backgroundActivities.updateService());
  readingFeed.on('profileChange', () => backgroundActivities.updateService());
  backgroundActivities.subscribe(applyPolicy);
  recorder.subscribe(applyPolicy);
  keepAwakeWhileMonitoring(services);
}
