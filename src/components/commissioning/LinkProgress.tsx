import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useConnection } from '../../hooks/useConnection';
import { useStore } from '../../hooks/useStore';
import { describeDeviceLink } from '../../models/commissioning/deviceLink';
import { LINK_STEPS } from '../../services/commissioning/LinkChanger';
import { ProgressRow } from '../common/ProgressRow';

const STEP_TITLES = {
  reading: 'Reading the device',
  checking: 'Checking that the ID is free',
  writing: 'Writing the new values',
  searching: 'Looking for the device',
};

export function LinkProgress(): ReactElement {
  const { step, link } = useStore(useServices().linkChanger);
  const isOverBle = useConnection().transport === 'ble';
  return (
    <ProgressRow
      title={STEP_TITLES[step]}
      detail={link ? `Asking ${describeDeviceLink(link, isOverBle)}` : ''}
      progress={LINK_STEPS.indexOf(step) / LINK_STEPS.length}
    />
  );
}
