import type { ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { useQuickRun } from '../../hooks/useQuickRun';
import { describeQuickStep } from '../../models/quick/describeQuickStep';
import { describeQuickRun } from '../../models/quick/quickRun';
import type { QuickMessage } from '../../models/schema/quickMessage';
import { formatCount } from '../../models/text/countText';
import { ActionMenu, OverflowMenu, type MenuAction } from '../common/ActionMenu';
import { ListCard } from '../common/ListCard';
import type { StatusLabelProps } from '../common/StatusLabel';
import { RUN_APPEARANCES } from './runAppearances';
import { StopRunButton } from './StopRunButton';

interface Props {
  message: QuickMessage;
  /** Opened by a long press and by the three-dot button. */
  actions: MenuAction[];
  onSend: () => void;
}

/** Its height is the same while it runs, so that no other message moves under the user's finger. */
export function QuickMessageCard({ message, actions, onSend }: Props): ReactElement {
  const { name, kind, steps, needsConfirmation } = message;
  const { addressNotation } = useSettings();
  const run = useQuickRun(message.id);
  const kindIcon = kind === 'raw' ? 'console' : 'swap-horizontal';

  function getSummary(): StatusLabelProps {
    if (steps.length === 1) {
      const text = describeQuickStep(steps[0], addressNotation);
      return run?.isRunning ? { ...RUN_APPEARANCES.running, text } : { icon: 'send', text };
    }
    return run?.isRunning
      ? { ...RUN_APPEARANCES.running, text: describeQuickRun(run).title }
      : {
          icon: 'format-list-numbered',
          text: formatCount(steps.length, `${kind === 'raw' ? 'raw' : 'Modbus'} step`),
        };
  }

  return (
    <ActionMenu
      actions={actions}
      renderAnchor={(openMenu) => (
        <ListCard
          icon={needsConfirmation ? 'shield-check-outline' : kindIcon}
          title={name}
          metadata={[getSummary()]}
          accessibilityLabel={`Send ${name}`}
          onPress={onSend}
          onLongPress={openMenu}
          trailing={
            run?.isRunning ? (
              <StopRunButton message={message} />
            ) : (
              <OverflowMenu label={`Options for ${name}`} actions={actions} />
            )
          }
        />
      )}
    />
  );
}
