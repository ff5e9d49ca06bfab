import type { LinkChange } from '../../models/schema/linkChange';
import type { IconName } from '../common/AppIcon';

export const LINK_RESULT_APPEARANCES: Record<
  LinkChange['result'],
  { icon: IconName; color: 'success' | 'warning' | 'error' }
> = {
  changed: { icon: 'check-circle-outline', color: 'success' },
  needsRestart: { icon: 'restart', color: 'warning' },
  incomplete: { icon: 'alert-circle-outline', color: 'error' },
  notFound: { icon: 'help-circle-outline', color: 'error' },
  interrupted: { icon: 'alert-outline', color: 'warning' },
};
