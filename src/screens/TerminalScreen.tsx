import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';

export function TerminalScreen(): ReactElement {
  return <Screen title="Terminal" />;
}
