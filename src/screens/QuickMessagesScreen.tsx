import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';

export function QuickMessagesScreen(): ReactElement {
  return <Screen title="Quick Messages" />;
}
