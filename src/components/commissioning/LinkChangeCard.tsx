import type { ReactElement } from 'react';

import { getLinkResultName } from '../../models/commissioning/describeLinkChange';
import type { LinkChange } from '../../models/schema/linkChange';
import { formatBusConfig } from '../../models/schema/serialConfig';
import { formatDateTime } from '../../models/text/timeText';
import { AppIconButton } from '../common/AppIconButton';
import { ListCard } from '../common/ListCard';
import type { StatusLabelProps } from '../common/StatusLabel';
import { LINK_RESULT_APPEARANCES } from './linkResultAppearances';

const RUNNING_LABEL: StatusLabelProps = {
  icon: 'progress-clock',
  color: 'accent',
  text: 'In progress',
};

interface Props {
  change: LinkChange;
  isRunning: boolean;
  /** Without it, there is no button to check again. */
  onCheck?: () => void;
}

export function LinkChangeCard({ change, isRunning, onCheck }: Props): ReactElement {
  const { newLink, serialNumber, profileName, ts, result } = change;
  return (
    <ListCard
      icon="swap-horizontal"
      title={`Slave ${newLink.slaveId}`}
      metadata={[
        isRunning
          ? RUNNING_LABEL
          : { ...LINK_RESULT_APPEARANCES[result], text: getLinkResultName(change) },
        !change.isOverBle && { icon: 'serial-port', text: formatBusConfig(newLink) },
        serialNumber !== null && { icon: 'barcode', text: serialNumber },
        { icon: 'gauge', text: profileName },
        { icon: 'calendar-outline', text: formatDateTime(ts) },
      ]}
      trailing={
        onCheck &&
        result !== 'changed' && (
          <AppIconButton
            icon="refresh"
            label={`Check slave ${newLink.slaveId} again`}
            onPress={onCheck}
          />
        )
      }
    />
  );
}
