import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';

export function ListenScreen(): ReactElement {
  return <Screen title="Listen" />;
}
