import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { describeException } from '../../models/text/describeResult';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { RowGroup } from '../form/RowGroup';
import { SelectRow } from '../form/Select';
import { SwitchRow } from '../form/SwitchRow';

const DEFAULT_DELAY_MS = 500;
const DEVICE_FAILURE = 0x04;

const DELAY_OPTIONS = [50, 100, 200, DEFAULT_DELAY_MS, 1000, 2000, 5000].map((value) => ({
  value,
  label: `${value} ms`,
}));
const EXCEPTION_OPTIONS = [0x01, 0x02, 0x03, DEVICE_FAILURE, 0x05, 0x06].map((value) => ({
  value,
  label: describeException(value).replace('Exception ', ''),
}));

export function FaultSwitches({
  isOtherProfileServed,
}: {
  isOtherProfileServed: boolean;
}): ReactElement {
  const { faults } = useServices().slaveServer;
  const { isSilent, delayMs, exceptionCode } = useStore(faults);
  if (isOtherProfileServed) {
    return (
      <EmptyState
        icon="reply"
        title="The phone is acting as another device"
        hint="Stop it to set faults for this one."
      />
    );
  }
  return (
    <ScrollContent>
      <RowGroup>
        <SwitchRow
          label="Stay silent"
          value={isSilent}
          onChange={(isOn) => faults.updateState({ isSilent: isOn })}
        />
        <SwitchRow
          label="Answer slowly"
          value={delayMs > 0}
          disabled={isSilent}
          onChange={(isOn) => faults.updateState({ delayMs: isOn ? DEFAULT_DELAY_MS : 0 })}
        />
        {delayMs > 0 && (
          <SelectRow
            label="Delay"
            value={delayMs}
            options={DELAY_OPTIONS}
            onChange={(value) => faults.updateState({ delayMs: value })}
          />
        )}
        <SwitchRow
          label="Answer with an exception"
          value={exceptionCode !== null}
          disabled={isSilent}
          onChange={(isOn) => faults.updateState({ exceptionCode: isOn ? DEVICE_FAILURE : null })}
        />
        {exceptionCode !== null && (
          <SelectRow
            label="Code"
            value={exceptionCode}
            options={EXCEPTION_OPTIONS}
            onChange={(value) => faults.updateState({ exceptionCode: value })}
          />
        )}
      </RowGroup>
      <AppText variant="hint" color="textSecondary">
        See how the master copes with a failing device. Stop turns every switch off.
      </AppText>
    </ScrollContent>
  );
}
