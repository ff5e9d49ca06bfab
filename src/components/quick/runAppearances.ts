import type { QuickRunDescription } from '../../models/quick/quickRun';
import type { StatusLabelProps } from '../common/StatusLabel';

export const RUN_APPEARANCES = {
  running: { icon: 'progress-clock', color: 'accent' },
  succeeded: { icon: 'check-circle-outline', color: 'success' },
  stopped: { icon: 'stop-circle-outline', color: 'warning' },
  failed: { icon: 'alert-circle-outline', color: 'error' },
} satisfies Record<QuickRunDescription['status'], Omit<StatusLabelProps, 'text'>>;
