import type { ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { describeQuickStep } from '../../models/quick/describeQuickStep';
import type { QuickMessage } from '../../models/schema/quickMessage';
import { formatCount } from '../../models/text/countText';
import { ActionMenu, OverflowMenu, type MenuAction } from '../common/ActionMenu';
import { ListCard } from '../common/ListCard';

const MAX_SUMMARY_LENGTH = 80;

interface Props {
  message: QuickMessage;
  /** Opened by a long press and by the three-dot button. */
  actions: MenuAction[];
  onSend: () => void;
}

export function QuickMessageCard({ message, actions, onSend }: Props): ReactElement {
  const { name, kind, steps } = message;
  const { addressNotation } = useSettings();
  const summary =
    steps.length === 1
      ? describeQuickStep(steps[0], addressNotation)
      : formatCount(steps.length, `${kind === 'raw' ? 'raw' : 'Modbus'} step`);
  const text =
    summary.length > MAX_SUMMARY_LENGTH ? `${summary.slice(0, MAX_SUMMARY_LENGTH)}…` : summary;
  return (
    <ActionMenu
      actions={actions}
      renderAnchor={(openMenu) => (
        <ListCard
          icon={kind === 'raw' ? 'console' : 'swap-horizontal'}
          title={name}
          metadata={[{ icon: steps.length === 1 ? 'send' : 'format-list-numbered', text }]}
          accessibilityLabel={`Send ${name}`}
          onPress={onSend}
          onLongPress={openMenu}
          trailing={<OverflowMenu label={`Options for ${name}`} actions={actions} />}
        />
      )}
    />
  );
}
