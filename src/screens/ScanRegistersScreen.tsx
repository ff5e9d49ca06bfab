import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { RegisterScanForm } from '../components/discovery/RegisterScanForm';
import { RegisterScanResults } from '../components/discovery/RegisterScanResults';
import { ToolActions } from '../components/discovery/ToolActions';
import { useServices } from '../context/ServicesContext';
import { useScan } from '../hooks/useScan';
import type { ReadFunctionCode } from '../modbus/pdu/request';
import { findScanRangeError, type RegisterScanTarget } from '../models/discovery/registerScan';
import { RegisterScanner } from '../services/discovery/registerScan/RegisterScanner';

type Props = StaticScreenProps<{ slaveId: number; fc?: ReadFunctionCode } | undefined>;

/** Many sensors keep their measurements from address 0 and their settings from 256. */
const DEFAULT_TARGET: RegisterScanTarget = { slaveId: 1, fc: 3, firstAddress: 0, lastAddress: 299 };

export function ScanRegistersScreen({ route }: Props): ReactElement {
  const services = useServices();
  const [scanner] = useState(() => new RegisterScanner(services));
  const scan = useScan(scanner);
  const [target, setTarget] = useState({ ...DEFAULT_TARGET, ...route.params });
  const isValid = !Object.values(target).some(Number.isNaN) && findScanRangeError(target) === null;
  return (
    <Screen title="Scan registers">
      {scan.target ? (
        <RegisterScanResults scanner={scanner} scan={scan} target={scan.target} />
      ) : (
        <>
          <ScrollContent>
            <RegisterScanForm
              target={target}
              onChange={(changes) => setTarget({ ...target, ...changes })}
            />
          </ScrollContent>
          <ToolActions
            isRunning={false}
            startAction={{ disabled: !isValid, onPress: () => void scanner.start(target) }}
            onStop={() => void scanner.stop()}
          />
        </>
      )}
    </Screen>
  );
}
