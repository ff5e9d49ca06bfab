import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';

type Props = StaticScreenProps<{ messageId: string } | undefined>;

export function QuickMessageEditorScreen(_props: Props): ReactElement {
  return <Screen title="Quick message" />;
}
