import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getRecallChanges, type TerminalInput } from '../../models/terminal/terminalInput';
import type { RawPayload } from '../../models/text/rawPayload';
import { ActionMenu } from '../common/ActionMenu';
import { AppIconButton } from '../common/AppIconButton';

interface Props {
  history: RawPayload[];
  onRecall: (changes: Partial<TerminalInput>) => void;
}

/** Lists earlier sends, each to bring back into the field or to save as a quick message. */
export function HistoryMenu({ history, onRecall }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <ActionMenu
      actions={history.map((rawPayload) => ({
        label: rawPayload.text,
        icon: rawPayload.inputMode === 'hex' ? 'hexadecimal' : 'format-text',
        onPress: () => onRecall(getRecallChanges(rawPayload)),
        trailingAction: {
          label: `Save ${rawPayload.text} as a quick message`,
          icon: 'content-save-outline',
          onPress: () => navigation.navigate('QuickMessageEditor', { rawPayload }),
        },
      }))}
      renderAnchor={(openMenu) => (
        <AppIconButton icon="history" label="Send history" onPress={openMenu} />
      )}
    />
  );
}
