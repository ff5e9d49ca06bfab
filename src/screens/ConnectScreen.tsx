import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';

export function ConnectScreen(): ReactElement {
  return <Screen title="Connect" />;
}
