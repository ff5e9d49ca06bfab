import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { END_REASON_TEXT, isStorageFailure } from '../../models/recording/recordingEnd';
import { NoticeLine } from '../common/NoticeLine';

/** Shown on the Monitor of the profile that was recorded, until the user leaves that screen. */
export function RecordingSavedBanner({ profileId }: { profileId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { recorder } = useServices();
  const { endReason, profileId: recordedProfileId } = useStore(recorder);
  const isShown =
    endReason !== null && !isStorageFailure(endReason) && recordedProfileId === profileId;

  useEffect(() => {
    if (isShown) {
      const subscriptions = (['blur', 'beforeRemove'] as const).map((eventName) =>
        navigation.addListener(eventName, () => recorder.dismissEndReason()),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }
  }, [isShown, navigation, recorder]);

  if (!isShown) {
    return null;
  }
  const openAction = {
    label: 'Open',
    accessibilityLabel: 'Open recordings',
    onPress: () => navigation.navigate('Recordings'),
  };
  return (
    <NoticeLine
      severity={endReason === 'requested' ? 'success' : 'warning'}
      {...END_REASON_TEXT[endReason]}
      mainAction={endReason === 'noRows' ? undefined : openAction}
      actions={[{ label: 'Dismiss', onPress: () => recorder.dismissEndReason() }]}
    />
  );
}
