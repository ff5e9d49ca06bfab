import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';

export function TemplatesScreen(): ReactElement {
  return <Screen title="Templates" />;
}
