import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { formatTime } from '../../models/text/timeText';
import type { BackgroundProblem } from '../../services/background/BackgroundActivities';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';

function describeProblem(problem: BackgroundProblem): string {
  return problem.cause === 'denied'
    ? 'Android did not let Twinlead run in the background.'
    : `Android paused Twinlead from ${formatTime(problem.startEpochMs)} to ${formatTime(problem.endEpochMs)}, unless the phone’s clock was set forward.`;
}

/** Tells the user, on any screen, that a running job will not survive a locked phone. */
export function BackgroundProblemDialog(): ReactElement | null {
  const { backgroundActivities, platform } = useServices();
  const { status, problem } = useStore(backgroundActivities);
  if (problem === null) {
    return null;
  }

  function openSettings(): void {
    backgroundActivities.dismissProblem();
    void platform.systemSettings.openAppSettings();
  }

  return (
    <AppDialog
      title="Keep Twinlead open"
      dismissLabel="OK"
      actions={[{ label: 'Open settings', onPress: openSettings }]}
      onDismiss={() => backgroundActivities.dismissProblem()}
    >
      <AppText>
        {describeProblem(problem)}
        {status !== 'stopped' &&
          ' The screen stays on instead: do not lock the phone or change apps.'}
      </AppText>
      <AppText color="textSecondary">
        For next time, set Twinlead’s battery use to Unrestricted in Android’s settings.
      </AppText>
    </AppDialog>
  );
}
