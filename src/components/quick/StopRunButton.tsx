import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { QuickMessage } from '../../models/schema/quickMessage';
import { AppIconButton } from '../common/AppIconButton';

export function StopRunButton({ message }: { message: QuickMessage }): ReactElement {
  const { quickMessageRunner } = useServices();
  return (
    <AppIconButton
      isRound
      icon="stop"
      label={`Stop ${message.name}`}
      onPress={() => quickMessageRunner.stopRun(message.id)}
    />
  );
}
