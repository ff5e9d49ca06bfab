import { useEffect, useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { describeResult } from '../../models/text/describeResult';
import type { DeviceIdentification } from '../../services/bus/readDeviceIdentification';
import type { SlaveLocation } from '../../services/discovery/deviceScan/deviceScanState';
import { identifyDevice } from '../../services/discovery/deviceScan/identifyDevice';
import { DeviceIdObjects } from '../builder/DeviceIdObjects';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';

interface Props {
  location: SlaveLocation;
  onDismiss: () => void;
}

function describeFailure({ request, result }: DeviceIdentification): string {
  const { title, advice } = describeResult(request, result);
  return result.status === 'cancelled'
    ? `${title}. ${advice}`
    : `${title}. Many devices cannot identify themselves; scan its registers instead.`;
}

/** Stops the scan and reads the slave's identification (FC43) when it is mounted. */
export function IdentifyDialog({ location, onDismiss }: Props): ReactElement {
  const services = useServices();
  const disabledReason = useSendDisabledReason();
  const [identification, setIdentification] = useState<DeviceIdentification | null>();

  useEffect(() => {
    void services.deviceScanner
      .stop()
      .then(() => identifyDevice(services, location))
      .then(setIdentification);
  }, [services, location]);

  return (
    <AppDialog
      title={`Identify slave ${location.slaveId}`}
      dismissLabel="Back"
      onDismiss={onDismiss}
    >
      {identification === undefined && <AppText color="textSecondary">Asking the device…</AppText>}
      {identification === null && (
        <AppText color="warning">
          {disabledReason ?? 'The bus was not free. Go back and try again.'}
        </AppText>
      )}
      {identification && <DeviceIdObjects objects={identification.objects} />}
      {identification && identification.result.status !== 'ok' && (
        <AppText color="warning">{describeFailure(identification)}</AppText>
      )}
    </AppDialog>
  );
}
