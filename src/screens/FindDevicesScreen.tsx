import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { DeviceScanBanners } from '../components/discovery/DeviceScanBanners';
import { DeviceScanForm } from '../components/discovery/DeviceScanForm';
import { DeviceScanSteps } from '../components/discovery/DeviceScanSteps';
import { FoundDeviceList } from '../components/discovery/FoundDeviceList';
import { ToolActions } from '../components/discovery/ToolActions';
import { LinkRow } from '../components/form/LinkRow';
import { RowGroup } from '../components/form/RowGroup';
import { useServices } from '../context/ServicesContext';
import { useScreenTask } from '../hooks/useScreenTask';
import type { DeviceScanOptions } from '../services/discovery/deviceScan/deviceScanState';

export function FindDevicesScreen(): ReactElement {
  const navigation = useNavigation();
  const { deviceRecognizer, deviceScanner, recordingGuard } = useServices();
  const scan = useScreenTask(deviceScanner);
  const [options = scan.options, setOptions] = useState<DeviceScanOptions>();
  const isRunning = scan.status === 'running';

  function startScan(changes: DeviceScanOptions = {}): void {
    const changedOptions = { ...options, ...changes };
    setOptions(changedOptions);
    void deviceScanner.start(changedOptions);
  }

  function openRecognition(): void {
    deviceRecognizer.clearResults();
    navigation.navigate('Recognition');
  }

  return (
    <Screen title="Find devices">
      <ScrollContent>
        <DeviceScanBanners
          scan={scan}
          onRestart={(changes) => recordingGuard.confirmEnd(() => startScan(changes))}
        />
        {(isRunning || scan.devices.length > 0) && <FoundDeviceList devices={scan.devices} />}
        {isRunning ? (
          <DeviceScanSteps steps={scan.steps} position={scan.position} />
        ) : (
          <>
            <DeviceScanForm options={options} onChange={setOptions} />
            <RowGroup>
              <LinkRow
                icon="help-circle-outline"
                title="What is this device?"
                details={['If you already know its slave ID']}
                onPress={openRecognition}
              />
            </RowGroup>
          </>
        )}
      </ScrollContent>
      <ToolActions
        isRunning={isRunning}
        startAction={{ onPress: startScan }}
        onStop={() => void deviceScanner.stop()}
      />
    </Screen>
  );
}
