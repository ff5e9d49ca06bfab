import { useEffect, type ReactElement } from 'react';

import { useStore } from '../../hooks/useStore';
import { isFailedReading, type RegisterReading } from '../../models/monitor/reading';
import type { RegisterDef } from '../../models/schema/register';
import { formatValueWithUnit } from '../../models/values/registerDisplay';
import type { PreviewPoller } from '../../services/import/PreviewPoller';
import { AppText } from '../common/AppText';

interface Props {
  register: RegisterDef;
  reading: RegisterReading;
  showsLabel?: boolean;
}

function describeFailure({ status }: RegisterReading): string {
  if (status === 'exception') {
    return 'Refused by the device';
  }
  return status === 'timeout' ? 'No response' : 'Garbled response';
}

export function PreviewValue({ register, reading, showsLabel }: Props): ReactElement {
  const isFailure = isFailedReading(reading);
  // After a long label, a line limit would truncate the value's digits.
  const maxLineCount = showsLabel ? undefined : 2;
  return (
    <AppText variant="hint" color="textSecondary" numberOfLines={maxLineCount}>
      {showsLabel && `${register.label}: `}
      <AppText variant={isFailure ? 'hint' : 'strong'} color={isFailure ? 'warning' : 'accent'}>
        {isFailure ? describeFailure(reading) : formatValueWithUnit(register, reading)}
      </AppText>
    </AppText>
  );
}

/** Has poller read register for as long as it is mounted. */
export function LiveValue({
  poller,
  register,
}: {
  poller: PreviewPoller;
  register: RegisterDef;
}): ReactElement | null {
  useEffect(() => poller.addRegister(register), [poller, register]);
  const reading = useStore(poller.readings).get(register);
  return reading ? <PreviewValue register={register} reading={reading} /> : null;
}
