import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';

export function RecordingsScreen(): ReactElement {
  return <Screen title="Recordings" />;
}
