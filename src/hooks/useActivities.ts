import { useNavigation, useRoute } from '@react-navigation/native';

import type { StatusLabelProps } from '../components/common/StatusLabel';
import { useServices } from '../context/ServicesContext';
import { describeServedSlaves } from '../models/text/slaveText';
import { useActiveProfileId } from './useActiveProfileId';
import { useLockPurpose } from './useLockPurpose';
import { useOpenTab } from './useOpenTab';
import { useStore } from './useStore';

/** A job that blocks sending or continues while another screen is open. */
export interface Activity extends StatusLabelProps {
  accessibilityLabel?: string;
  /** Opens the job's screen. It is absent where there is nothing to open. */
  onPress?: () => void;
}

function useCaptureActivity(): Activity | null {
  const navigation = useNavigation();
  if (!useStore(useServices().logCapture).isCapturing) {
    return null;
  }
  return {
    text: 'LOG',
    icon: 'record-circle',
    color: 'error',
    accessibilityLabel: 'Capturing, open Recordings',
    onPress: () => navigation.navigate('Recordings', undefined, { pop: true }),
  };
}

function useRecordingActivity(): Activity | null {
  const { recorder, readingFeed } = useServices();
  const { isRecording } = useStore(recorder);
  const isPaused = useStore(readingFeed).status === 'paused';
  const { name, params } = useRoute();
  const profileId = useActiveProfileId();
  const { openMonitor } = useOpenTab();
  if (!isRecording || profileId === null) {
    return null;
  }
  const activity: Activity = isPaused
    ? {
        text: 'REC',
        icon: 'pause-circle',
        color: 'warning',
        accessibilityLabel: 'Recording paused',
      }
    : { text: 'REC', icon: 'record-circle', color: 'error', accessibilityLabel: 'Recording' };
  if (name === 'Monitor' && params && 'profileId' in params && params.profileId === profileId) {
    return activity;
  }
  return {
    ...activity,
    accessibilityLabel: `${activity.accessibilityLabel}, open Monitor`,
    onPress: () => openMonitor(profileId),
  };
}

/** Returns the job that has the bus to itself. */
function useBusActivity(): Activity | null {
  const { slaveServer } = useServices();
  const lockPurpose = useLockPurpose();
  const { status, profileId, slaveIds } = useStore(slaveServer);
  const navigation = useNavigation();
  const isOnListenScreen = useRoute().name === 'Listen';
  if (status !== 'stopped' && profileId !== null) {
    return {
      text: status === 'listening' ? 'Listening first' : describeServedSlaves(slaveIds),
      icon: 'reply',
      color: 'warning',
      onPress: () => navigation.navigate('Slave', { profileId }, { pop: true }),
    };
  }
  if (lockPurpose === 'listen') {
    const openListen = (): void => navigation.navigate('Listen', undefined, { pop: true });
    return {
      text: 'Listening only',
      icon: 'ear-hearing',
      color: 'warning',
      onPress: isOnListenScreen ? undefined : openListen,
    };
  }
  return lockPurpose === 'scan' ? { text: 'Scanning', icon: 'radar', color: 'warning' } : null;
}

/** Returns the running jobs that the status bar shows. */
export function useActivities(): Activity[] {
  const activities = [useCaptureActivity(), useRecordingActivity(), useBusActivity()];
  return activities.filter((activity) => activity !== null);
}
