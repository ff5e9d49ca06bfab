import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';

export function FindDevicesScreen(): ReactElement {
  return <Screen title="Find devices" />;
}
