import { useEffect, useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatDateTime } from '../../models/text/timeText';
import type { Recording } from '../../services/recording/RecordingStorage';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';

/** A pause or a silent device can put the last line long before the end of the process. */
function describeEnd({ profileName, startedAt, durationMs }: Recording): string {
  const causeText = `Twinlead was closed while it recorded ${profileName}.`;
  return startedAt === null || durationMs === null
    ? causeText
    : `${causeText} The file ends at ${formatDateTime(startedAt + durationMs)}.`;
}

/** Says, once after the app starts, which recordings the previous process left open and when they ended. */
export function InterruptedRecordingDialog({
  onOpenRecordings,
}: {
  onOpenRecordings: () => void;
}): ReactElement | null {
  const { recordingStorage } = useServices();
  const [recordings, setRecordings] = useState<Recording[]>([]);
  useEffect(() => {
    // If the files cannot be read now, the next start tries again.
    recordingStorage.listInterruptedRecordings().then(setRecordings, () => undefined);
  }, [recordingStorage]);

  function dismissDialog(): void {
    recordings.forEach(({ name }) => recordingStorage.closeRecording(name));
    setRecordings([]);
  }

  function openRecordings(): void {
    dismissDialog();
    onOpenRecordings();
  }

  return recordings.length === 0 ? null : (
    <AppDialog
      title="A recording ended early"
      dismissLabel="Close"
      actions={[{ label: 'Open recordings', onPress: openRecordings }]}
      onDismiss={dismissDialog}
    >
      {recordings.map((recording) => (
        <AppText key={recording.name}>{describeEnd(recording)}</AppText>
      ))}
      <AppText color="textSecondary">
        Everything before that is saved. If you did not close the app, the battery ran out or
        Android stopped it: set Twinlead’s battery use to Unrestricted in Android’s settings.
      </AppText>
    </AppDialog>
  );
}
