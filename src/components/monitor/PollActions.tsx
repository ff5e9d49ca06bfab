import { useState, type ReactElement } from 'react';

import { useProfiles } from '../../context/ProfilesContext';
import { useServices } from '../../context/ServicesContext';
import { useActiveProfileId } from '../../hooks/useActiveProfileId';
import { useFeedControls } from '../../hooks/useFeedControls';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useStore } from '../../hooks/useStore';
import type { Profile } from '../../models/schema/profile';
import { type AppButtonProps } from '../common/AppButton';
import { START_BUTTON, STOP_BUTTON } from '../common/buttonPresets';
import { DockedActions } from '../common/DockedActions';
import { RecordDialog } from '../recording/RecordDialog';

export function PollActions({ profile }: { profile: Profile }): ReactElement {
  const { recorder, recordingGuard } = useServices();
  const activeId = useActiveProfileId();
  const activeProfile = useProfiles().find(({ id }) => id === activeId);
  const { isRecording } = useStore(recorder);
  const { isListening, disabledReason, startFeed, stopFeed } = useFeedControls(profile.id);
  const isLandscape = useIsLandscape();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isMonitored = activeId === profile.id;
  const disabled = disabledReason !== null;
  const activity = isListening ? 'listening' : 'polling';

  const pollAction: AppButtonProps = isMonitored
    ? {
        ...STOP_BUTTON,
        // With the longer word the two buttons wrap, and hide the values.
        label: isListening || isRecording ? 'Stop' : 'Stop polling',
        accessibilityLabel: `Stop ${activity}`,
        onPress: () => recordingGuard.confirmEnd(stopFeed),
      }
    : {
        ...START_BUTTON,
        label: `Start ${activity}`,
        disabled,
        onPress: () => recordingGuard.confirmEnd(() => void startFeed()),
      };
  const recordAction: AppButtonProps =
    isMonitored && isRecording
      ? {
          // With large text, the longer label wraps the buttons over the side panel's notices.
          label: isLandscape ? 'End REC' : 'End recording',
          accessibilityLabel: 'End recording',
          color: 'error',
          onPress: () => recorder.stop(),
        }
      : {
          label: 'Record',
          icon: 'record-circle-outline',
          disabled,
          onPress: () => setIsDialogOpen(true),
        };
  const actions: AppButtonProps[] = [pollAction, { ...recordAction, variant: 'outlined' }];
  const startHint =
    disabledReason ??
    (activeProfile &&
      `Starting here stops ${isListening ? 'showing' : 'the polling of'} ${activeProfile.name}`);
  return (
    <>
      <DockedActions
        hint={isMonitored ? null : startHint}
        // Without icons, both buttons fit one line of the side panel.
        actions={isLandscape ? actions.map((action) => ({ ...action, icon: undefined })) : actions}
      />
      {isDialogOpen && <RecordDialog profile={profile} onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}
