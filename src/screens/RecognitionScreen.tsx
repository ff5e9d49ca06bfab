import type { ReactElement } from 'react';

import type { AppButtonProps } from '../components/common/AppButton';
import { START_BUTTON } from '../components/common/buttonPresets';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { ToolActions } from '../components/discovery/ToolActions';
import { RowGroup } from '../components/form/RowGroup';
import { Section } from '../components/form/Section';
import { SlaveIdRow } from '../components/form/SlaveIdRow';
import { RecognitionResults } from '../components/recognition/RecognitionResults';
import { useServices } from '../context/ServicesContext';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useRetainedState } from '../hooks/useRetainedState';
import { useScreenTask } from '../hooks/useScreenTask';

const REPEAT_BUTTON: Partial<AppButtonProps> = {
  label: 'Ask again',
  icon: 'refresh',
  color: 'action',
  variant: 'outlined',
};

export function RecognitionScreen(): ReactElement {
  const { deviceRecognizer } = useServices();
  const recognition = useScreenTask(deviceRecognizer);
  const [slaveId, setSlaveId] = useRetainedState('slaveId', recognition.slaveId);
  const isLandscape = useIsLandscape();
  const isIdle = recognition.status === 'idle';
  const isRunning = recognition.status === 'running';
  const startButton = !isIdle && slaveId === recognition.slaveId ? REPEAT_BUTTON : START_BUTTON;
  const slaveIdField = (
    <RowGroup>
      <SlaveIdRow slaveId={slaveId} onChange={setSlaveId} />
    </RowGroup>
  );
  const actions = (
    <ToolActions
      isRunning={isRunning}
      startAction={{
        ...startButton,
        disabled: Number.isNaN(slaveId),
        onPress: () => void deviceRecognizer.start(slaveId),
      }}
      onStop={() => void deviceRecognizer.stop()}
    />
  );
  // Beside a match the main action is Monitor, which docked buttons would hide in landscape.
  const isDocked = !isLandscape || isRunning || recognition.candidates.length === 0;
  return (
    <Screen title="What is this device?">
      {isIdle ? (
        <ScrollContent key="form">
          <Section
            icon="help-circle-outline"
            title="Ask one device"
            description="Finds its model and its register map. It only reads, and usually takes under 30 s."
          >
            {slaveIdField}
          </Section>
        </ScrollContent>
      ) : (
        <ScrollContent>
          <RecognitionResults recognition={recognition} startLabel={startButton.label} />
          {!isRunning && slaveIdField}
          {!isDocked && actions}
        </ScrollContent>
      )}
      {isDocked && actions}
    </Screen>
  );
}
