import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { RegisterScanForm } from '../components/discovery/RegisterScanForm';
import { RegisterScanResults } from '../components/discovery/RegisterScanResults';
import { ToolActions } from '../components/discovery/ToolActions';
import { useServices } from '../context/ServicesContext';
import { useRetainedState } from '../hooks/useRetainedState';
import { useScreenTask } from '../hooks/useScreenTask';
import type { ReadFunctionCode } from '../modbus/pdu/request';
import { findScanRangeError, type RegisterScanTarget } from '../models/discovery/registerScan';

type Props = StaticScreenProps<{ slaveId: number; fc?: ReadFunctionCode } | undefined>;

/** Many sensors keep their measurements from address 0 and their settings from 256. */
const DEFAULT_TARGET: RegisterScanTarget = { slaveId: 1, fc: 3, firstAddress: 0, lastAddress: 299 };

export function ScanRegistersScreen({ route }: Props): ReactElement {
  const scanner = useServices().registerScanner;
  const scan = useScreenTask(scanner);
  const [target, setTarget] = useRetainedState('target', {
    ...(scan.target ?? DEFAULT_TARGET),
    ...route.params,
  });
  // The form hides the results of this target, until a scan replaces them.
  const [hiddenTarget, setHiddenTarget] = useRetainedState(
    'hiddenTarget',
    route.params && scan.target,
  );
  const isValid = !Object.values(target).some(Number.isNaN) && findScanRangeError(target) === null;

  function openForm(): void {
    void scanner.stop();
    setHiddenTarget(scan.target);
  }

  return (
    <Screen title="Scan registers">
      {scan.target && scan.target !== hiddenTarget ? (
        <RegisterScanResults scan={scan} target={scan.target} onNewScan={openForm} />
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
            startAction={{ disabled: !isValid, onPress: () => void scanner.start({ ...target }) }}
            onStop={() => void scanner.stop()}
          />
        </>
      )}
    </Screen>
  );
}
