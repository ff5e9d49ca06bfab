import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';

export function ProfilesScreen(): ReactElement {
  return <Screen title="Profiles" />;
}
