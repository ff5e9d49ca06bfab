import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';

type Props = StaticScreenProps<{ profileId: string }>;

export function ReportScreen(_props: Props): ReactElement {
  return <Screen title="Report" />;
}
