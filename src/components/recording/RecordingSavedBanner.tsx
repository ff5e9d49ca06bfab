import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { END_REASON_TEXT, isStorageFailure } from '../../services/recording/recordingEnd';
import { NoticeLine } from '../common/NoticeLine';

/** Shown only on the Monitor of the profile that was recorded. */
export function RecordingSavedBanner({ profileId }: { profileId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { recorder } = useServices();
  const { endReason, profileId: recordedProfileId } = useStore(recorder);
  if (endReason === null || isStorageFailure(endReason) || recordedProfileId !== profileId) {
    return null;
  }

  function openRecordings(): void {
    recorder.dismissEndReason();
    navigation.navigate('Recordings');
  }

  return (
    <NoticeLine
      severity={endReason === 'requested' ? 'success' : 'warning'}
      {...END_REASON_TEXT[endReason]}
      mainAction={{ label: 'Open', accessibilityLabel: 'Open recordings', onPress: openRecordings }}
      actions={[{ label: 'Dismiss', onPress: () => recorder.dismissEndReason() }]}
    />
  );
}
