import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import type { Profile } from '../models/profile';

type Props = StaticScreenProps<{ profileId: string } | { draft: Profile }>;

export function ProfileEditorScreen(_props: Props): ReactElement {
  return <Screen title="Profile" />;
}
