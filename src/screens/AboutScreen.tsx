import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';

export function AboutScreen(): ReactElement {
  return <Screen title="About" />;
}
