import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useFeedControls } from '../../hooks/useFeedControls';
import { useStore } from '../../hooks/useStore';
import { estimateCycle } from '../../models/monitor/pollPlan';
import type { Profile } from '../../models/schema/profile';
import type { RecordingScope } from '../../services/recording/Recorder';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { FieldError } from '../form/FieldError';
import { Segments } from '../form/Segments';

interface Props {
  profile: Profile;
  onDismiss: () => void;
}

/** Starts a recording, and polling or listening if it is stopped. */
export function RecordDialog({ profile, onDismiss }: Props): ReactElement {
  const { backgroundActivities, connection, recorder, recordingGuard } = useServices();
  const needsScreenOn = ['denied', 'unreliable'].includes(useStore(backgroundActivities).status);
  const { addressNotation, interFrameMs } = useSettings();
  const { isListening, disabledReason, startFeed } = useFeedControls(profile.id);
  const [scope, setScope] = useState<RecordingScope>('all');
  const starredCount = profile.registers.filter(({ isStarred }) => isStarred).length;
  const { cycleMs } = estimateCycle(profile, { ...connection.getTiming(), interFrameMs });

  function startRecording(): void {
    onDismiss();
    recordingGuard.confirmEnd(() => {
      void startFeed().then(() => recorder.start(addressNotation, scope));
    });
  }

  return (
    <AppDialog
      title="Record to a CSV file"
      actions={[
        { label: 'Start recording', disabled: disabledReason !== null, onPress: startRecording },
      ]}
      onDismiss={onDismiss}
    >
      {starredCount > 0 && (
        <Segments<RecordingScope>
          label="Registers"
          value={scope}
          options={[
            { value: 'all', label: `All (${profile.registers.length})` },
            { value: 'starred', label: `Starred (${starredCount})` },
          ]}
          onChange={setScope}
        />
      )}
      {!isListening && scope === 'all' && cycleMs > profile.pollMs && (
        <AppText color="warning">
          {`With all registers, a row takes about ${(cycleMs / 1000).toFixed(1)} s. To record faster, star the registers that matter and record only those.`}
        </AppText>
      )}
      <AppText color={needsScreenOn ? 'warning' : 'textSecondary'}>
        {needsScreenOn
          ? 'Do not lock the phone or change apps: Android stops Twinlead in the background.'
          : 'It goes on while the phone is locked, and includes outages, errors and alarms.'}
      </AppText>
      <AppText color="textSecondary">
        {connection.getState().transport === 'usb'
          ? 'Charge the battery first: the phone powers the adapter, and usually cannot charge meanwhile.'
          : 'A long recording drains the battery, so plug in a charger if you can.'}
      </AppText>
      <FieldError error={disabledReason} />
    </AppDialog>
  );
}
