import type { TextColor } from '../../constants/colors';
import { ALARM_NAMES, findAlarm, type Alarm } from '../../models/monitor/alarm';
import { getLastGoodReading } from '../../models/monitor/reading';
import { describeFailureCause, READING_STATUS_NAMES } from '../../models/monitor/readingProblems';
import type { RegisterDef } from '../../models/schema/register';
import { formatTime } from '../../models/text/timeText';
import { getValueDisplay } from '../../models/values/registerDisplay';
import type { ReadingEntry } from '../../services/monitor/ReadingStore';
import type { IconName } from '../common/AppIcon';
import type { StatusLabelProps } from '../common/StatusLabel';

const ALARM_ICONS: Record<Alarm, IconName> = {
  high: 'arrow-up-bold-circle',
  low: 'arrow-down-bold-circle',
  invalid: 'help-circle',
};

interface ReadingDisplay {
  /** text, unit and time are those of the last good reading, if there is one. */
  text: string;
  unit: string;
  time: string | null;
  color: TextColor;
  status: StatusLabelProps;
  cause: string | null;
  /** For a screen reader. */
  description: string;
}

function getStatusAppearance({ reading, isLive }: ReadingEntry): StatusLabelProps {
  if (reading === null) {
    return { icon: 'minus-circle-outline', text: 'not read yet' };
  }
  const text = READING_STATUS_NAMES[reading.status];
  if (reading.status === 'ok') {
    return isLive
      ? { icon: 'check-circle', color: 'success', text }
      : { icon: 'pause-circle-outline', text: 'not live' };
  }
  return reading.status === 'timeout'
    ? { icon: 'clock-alert-outline', color: 'warning', text }
    : { icon: 'alert-circle', color: 'error', text };
}

export function getReadingDisplay(register: RegisterDef, entry: ReadingEntry): ReadingDisplay {
  const { reading, isLive } = entry;
  const goodReading = getLastGoodReading(reading);
  const { text, unit } = goodReading
    ? getValueDisplay(register, goodReading.raw)
    : { text: '--', unit: register.unit };
  const hasLiveValue = isLive && reading?.status === 'ok';
  const alarm = hasLiveValue ? findAlarm(register, reading.value) : null;
  const status: StatusLabelProps = alarm
    ? { icon: ALARM_ICONS[alarm], color: 'error', text: ALARM_NAMES[alarm] }
    : getStatusAppearance(entry);
  const liveColor = alarm ? 'error' : 'accent';
  const timedReading = goodReading ?? reading;
  const time = timedReading && formatTime(timedReading.ts);
  const cause = reading && reading.status !== 'ok' ? describeFailureCause(reading) : null;
  const description = [goodReading && `${text} ${unit}`.trim(), status.text, cause, time]
    .filter(Boolean)
    .join(', ');
  return {
    text,
    unit,
    time,
    color: hasLiveValue ? liveColor : 'textSecondary',
    status,
    cause,
    description,
  };
}
