import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TextColor } from '../../constants/colors';
import { describeEvent } from '../../models/events/describeEvent';
import type { EventKind, MonitorEvent } from '../../models/events/monitorEvent';
import { formatTime } from '../../models/text/timeText';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/cardStyles';
import { OptionalButton } from '../common/OptionalButton';
import { TitleAndDetail } from '../common/TitleAndDetail';

const KIND_ICONS: Record<EventKind, { name: IconName; color: TextColor }> = {
  outage: { name: 'lan-disconnect', color: 'error' },
  error: { name: 'alert-outline', color: 'warning' },
  alarm: { name: 'bell-ring', color: 'error' },
  write: { name: 'pencil', color: 'action' },
  pause: { name: 'pause-circle-outline', color: 'textSecondary' },
  configChange: { name: 'tune', color: 'action' },
};

interface Props {
  event: MonitorEvent;
  onPress?: (event: MonitorEvent) => void;
}

export function EventRow({ event, onPress }: Props): ReactElement {
  const { title, detail } = describeEvent(event);
  const time = formatTime(event.startMs);
  return (
    <OptionalButton
      isRounded
      label={`${time} ${title}. ${detail}`}
      onPress={onPress && (() => onPress(event))}
      style={cardStyles.step}
    >
      <View style={cardStyles.stepContent}>
        <AppIcon {...KIND_ICONS[event.details.kind]} />
        <TitleAndDetail
          title={title}
          detail={
            <>
              {`${format(event.startMs, 'd MMM')} `}
              <AppText variant="detail">{time}</AppText>
              {` · ${detail}`}
            </>
          }
        />
        {onPress && <AppIcon name="chevron-right" color="textSecondary" />}
      </View>
    </OptionalButton>
  );
}
