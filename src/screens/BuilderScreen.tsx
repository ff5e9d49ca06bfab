import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import type { ModbusRequest } from '../modbus/request';

type Props = StaticScreenProps<{ request: ModbusRequest } | undefined>;

export function BuilderScreen(_props: Props): ReactElement {
  return <Screen title="Modbus Builder" />;
}
