import type { TrafficStatus } from '../../models/discovery/busTraffic';
import type { StatusLabelProps } from '../common/StatusLabel';

export const TRAFFIC_APPEARANCES: Record<TrafficStatus, Omit<StatusLabelProps, 'text'>> = {
  ok: { icon: 'arrow-left', color: 'accent' },
  exception: { icon: 'alert-circle-outline', color: 'error' },
  broadcast: { icon: 'bullhorn-outline', color: 'textSecondary' },
  unanswered: { icon: 'clock-alert-outline', color: 'warning' },
  corrupt: { icon: 'alert-circle-outline', color: 'error' },
  truncated: { icon: 'alert-circle-outline', color: 'error' },
  uncertain: { icon: 'help-circle-outline', color: 'warning' },
  mismatch: { icon: 'alert-circle-outline', color: 'error' },
  late: { icon: 'clock-alert-outline', color: 'warning' },
  unpaired: { icon: 'help-circle-outline', color: 'warning' },
  unreadable: { icon: 'alert-outline', color: 'error' },
};
