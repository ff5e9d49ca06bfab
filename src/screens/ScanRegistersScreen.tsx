import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';

type Props = StaticScreenProps<{ slaveId: number } | undefined>;

export function ScanRegistersScreen(_props: Props): ReactElement {
  return <Screen title="Scan registers" />;
}
