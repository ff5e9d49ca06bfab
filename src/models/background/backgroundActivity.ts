import { PAUSE_TITLES } from '../events/describeEvent';
import type { PauseReason } from '../events/monitorEvent';
import { describeServedSlaves } from '../text/slaveText';

/** A job that continues while the phone is locked or another app is in front. */
export type BackgroundActivity =
  | { kind: 'recording'; profileId: string; profileName: string; pauseReason: PauseReason | null }
  | { kind: 'slave'; profileId: string; slaveIds: number[] }
  | { kind: 'listen' }
  | { kind: 'capture' };

export interface ServiceNotification {
  title: string;
  text: string;
}

function describeActivity(activity: BackgroundActivity): string {
  switch (activity.kind) {
    case 'recording':
      return `Recording ${activity.profileName}`;
    case 'slave':
      return describeServedSlaves(activity.slaveIds);
    case 'listen':
      return 'Listening to the bus';
    case 'capture':
      return 'Capturing to a file';
  }
}

export function createNotification(
  activities: BackgroundActivity[],
  device: { name: string; isConnected: boolean },
): ServiceNotification {
  const activityText = activities.map(describeActivity).join(' · ');
  const pauseReason = activities.find((activity) => activity.kind === 'recording')?.pauseReason;
  const statusText = pauseReason ? PAUSE_TITLES[pauseReason] : `Connected to ${device.name}`;
  return device.isConnected
    ? { title: activityText, text: `${statusText}. Tap to open.` }
    : {
        title: `${device.name} is disconnected`,
        text: `Paused until you reconnect: ${activityText}`,
      };
}
