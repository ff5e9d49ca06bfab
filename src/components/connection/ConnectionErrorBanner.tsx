import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import {
  isRetryableError,
  type ConnectionErrorCode,
} from '../../models/connection/connectionError';
import { CONNECTION_ERROR_TEXT } from '../../models/connection/connectionErrorText';
import type { SystemSettings } from '../../platform/Platform';
import type { ButtonAction } from '../common/AppButton';
import { Banner } from '../common/Banner';

const SYSTEM_ACTIONS: Partial<
  Record<ConnectionErrorCode, { label: string; method: keyof SystemSettings }>
> = {
  bluetoothOff: { label: 'Turn on Bluetooth', method: 'requestBluetoothEnable' },
  bluetoothPermissionDenied: { label: 'Open system settings', method: 'openAppSettings' },
  locationOff: { label: 'Open Location settings', method: 'openLocationSettings' },
};

export function ConnectionErrorBanner({
  code,
  onRetry,
}: {
  code: ConnectionErrorCode;
  onRetry: () => void;
}): ReactElement {
  const { systemSettings } = useServices().platform;
  const { title, advice } = CONNECTION_ERROR_TEXT[code];
  const systemAction = SYSTEM_ACTIONS[code];
  const actions: ButtonAction[] = isRetryableError(code)
    ? [{ label: 'Retry', onPress: onRetry }]
    : [];
  if (code === 'noSerialService') {
    // Another attempt lists the characteristics again.
    actions.push({ label: 'Choose characteristics', onPress: onRetry });
  }
  if (systemAction) {
    actions.push({
      label: systemAction.label,
      onPress: () => void systemSettings[systemAction.method](),
    });
  }
  return <Banner severity="error" title={title} message={advice} actions={actions} />;
}
