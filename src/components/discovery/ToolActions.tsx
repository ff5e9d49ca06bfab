import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useActiveProfileId } from '../../hooks/useActiveProfileId';
import { useLateTapGuard } from '../../hooks/useLateTapGuard';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { type AppButtonProps, type ButtonAction } from '../common/AppButton';
import { START_BUTTON, STOP_BUTTON } from '../common/buttonPresets';
import { DockedActions } from '../common/DockedActions';

interface Props {
  isRunning: boolean;
  /** Its label defaults to Start. */
  startAction: Partial<ButtonAction> & Pick<ButtonAction, 'onPress'>;
  onStop: () => void;
  /** Without it, there is no Make profile button. */
  onMakeProfile?: () => void;
}

/** The docked buttons of a tool that takes the bus. It warns beforehand that polling will stop. */
export function ToolActions({
  isRunning,
  startAction,
  onStop,
  onMakeProfile,
}: Props): ReactElement {
  const { recordingGuard } = useServices();
  const guardStart = useLateTapGuard(isRunning);
  const disabledReason = useSendDisabledReason();
  const pollingHint =
    useActiveProfileId() === null ? null : 'This stops the profile that is being polled';
  const actions: AppButtonProps[] = [
    isRunning
      ? { ...STOP_BUTTON, onPress: onStop }
      : {
          ...START_BUTTON,
          ...startAction,
          onPress: () => guardStart(() => recordingGuard.confirmEnd(startAction.onPress)),
          disabled: disabledReason !== null || startAction.disabled,
        },
  ];
  if (onMakeProfile) {
    actions.push({ label: 'Make profile', onPress: onMakeProfile });
  }
  return (
    <DockedActions actions={actions} hint={isRunning ? null : (disabledReason ?? pollingHint)} />
  );
}
