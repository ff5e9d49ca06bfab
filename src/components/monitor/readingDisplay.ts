import type { TextColor } from '../../constants/colors';
import { ALARM_NAMES, findAlarm, type Alarm } from '../../models/monitor/alarm';
import type { ReadingEntry, UnreadCause } from '../../models/monitor/liveness';
import { getDisplayedReading, isFailedReading } from '../../models/monitor/reading';
import { describeFailureCause, describeReadingStatus } from '../../models/monitor/readingProblems';
import type { RegisterDef } from '../../models/schema/register';
import { formatTime } from '../../models/text/timeText';
import { getValueDisplay } from '../../models/values/registerDisplay';
import type { IconName } from '../common/AppIcon';
import type { StatusLabelProps } from '../common/StatusLabel';

const ALARM_ICONS: Record<Alarm, IconName> = {
  high: 'arrow-up-bold-circle',
  low: 'arrow-down-bold-circle',
  unavailable: 'help-circle',
};

const UNREAD_TEXTS: Record<UnreadCause, string> = {
  notRequested: 'not read by master',
  partlyRequested: 'only read in part',
};

/** What a one-line row shows. */
export interface ValueDisplay {
  text: string;
  unit: string;
  color: TextColor;
  /** null where text says enough: for a live value without an alarm, and before the first read. */
  notableStatus: StatusLabelProps | null;
  /** Only a screen reader uses it. */
  description: string;
}

/** After a failure, text, unit and time are those of the last good reading, if there is one. */
interface ReadingDisplay extends ValueDisplay {
  time: string | null;
  status: StatusLabelProps;
  cause: string | null;
}

function getStatusAppearance(
  { readMode }: RegisterDef,
  { reading, isLive, unreadCause }: ReadingEntry,
): StatusLabelProps {
  if (unreadCause) {
    return { icon: 'minus-circle-outline', text: UNREAD_TEXTS[unreadCause] };
  }
  if (reading === null) {
    return {
      icon: 'minus-circle-outline',
      text: readMode === 'never' ? 'write-only' : 'not read yet',
    };
  }
  const text = describeReadingStatus(reading);
  if (!isFailedReading(reading)) {
    if (!isLive) {
      return { icon: 'pause-circle-outline', text: 'not live' };
    }
    return reading.status === 'ok'
      ? { icon: 'check-circle', color: 'success', text }
      : { icon: 'help-circle-outline', text };
  }
  return reading.status === 'timeout'
    ? { icon: 'clock-alert-outline', color: 'warning', text }
    : { icon: 'alert-circle', color: 'error', text };
}

export function getReadingDisplay(register: RegisterDef, entry: ReadingEntry): ReadingDisplay {
  const { reading, isLive } = entry;
  const displayedReading = getDisplayedReading(reading);
  const { text, unit } = displayedReading
    ? getValueDisplay(register, displayedReading)
    : { text: '--', unit: register.unit };
  const hasLiveValue = isLive && reading?.status === 'ok';
  const alarm = isLive && reading ? findAlarm(register, reading) : null;
  const status: StatusLabelProps = alarm
    ? { icon: ALARM_ICONS[alarm], color: 'error', text: ALARM_NAMES[alarm] }
    : getStatusAppearance(register, entry);
  const normalColor = hasLiveValue ? 'accent' : 'textSecondary';
  const timedReading = displayedReading ?? reading;
  const time = timedReading && formatTime(timedReading.ts);
  const cause = reading && isFailedReading(reading) ? describeFailureCause(reading) : null;
  const description = [displayedReading && `${text} ${unit}`.trim(), status.text, cause, time]
    .filter(Boolean)
    .join(', ');
  const isNotable = reading
    ? !isLive || alarm !== null || cause !== null
    : register.readMode === 'never' || entry.unreadCause !== undefined;
  return {
    text,
    unit,
    time,
    color: alarm ? 'error' : normalColor,
    status,
    notableStatus: isNotable ? status : null,
    cause,
    description,
  };
}
