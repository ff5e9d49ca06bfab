import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import type { Profile } from '../../models/schema/profile';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { FieldError } from '../form/FieldError';

interface Props {
  profile: Profile;
  onDismiss: () => void;
}

/** Starts a recording, and polling if it is stopped. */
export function RecordDialog({ profile, onDismiss }: Props): ReactElement {
  const { poller, recorder } = useServices();
  const { addressNotation } = useSettings();
  const disabledReason = useSendDisabledReason();

  function startRecording(): void {
    poller.start(profile.id);
    recorder.start(addressNotation);
    onDismiss();
  }

  return (
    <AppDialog
      title="Record to a CSV file"
      actions={[
        { label: 'Start recording', disabled: disabledReason !== null, onPress: startRecording },
      ]}
      onDismiss={onDismiss}
    >
      <AppText color="textSecondary">
        Keep Twinlead open: polling pauses while the app is in the background or the phone is
        locked. The screen stays on while you record.
      </AppText>
      <FieldError error={disabledReason} />
    </AppDialog>
  );
}
