import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';

export function ImportScreen(): ReactElement {
  return <Screen title="Import" />;
}
