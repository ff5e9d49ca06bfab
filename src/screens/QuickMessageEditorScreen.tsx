import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';

import { SAVE_BUTTON } from '../components/common/buttonPresets';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { DockedActions } from '../components/common/DockedActions';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import type { Option } from '../components/form/options';
import { RowGroup } from '../components/form/RowGroup';
import { SegmentsRow } from '../components/form/Segments';
import { TextRow } from '../components/form/TextRow';
import { StepList } from '../components/quick/StepList';
import { useQuickMessages, useQuickMessagesDispatch } from '../context/QuickMessagesContext';
import { useServices } from '../context/ServicesContext';
import { useConfirmSave } from '../hooks/useConfirmSave';
import { useRetainedState } from '../hooks/useRetainedState';
import type { RequestDraft } from '../models/builder/requestDraft';
import { createUniqueName } from '../models/profiles/uniqueName';
import {
  createMessageDraft,
  createNewMessageDraft,
  parseMessageDraft,
} from '../models/quick/quickMessageDraft';
import type { QuickMessage } from '../models/schema/quickMessage';

const KIND_OPTIONS: Option<QuickMessage['kind']>[] = [
  { value: 'raw', label: 'Raw' },
  { value: 'modbus', label: 'Modbus' },
];

/** Without messageId it creates a message, whose first step is requestDraft if that is given. */
type Props = StaticScreenProps<{ messageId?: string; requestDraft?: RequestDraft } | undefined>;

export function QuickMessageEditorScreen({ route: { params } }: Props): ReactElement {
  const navigation = useNavigation();
  const messages = useQuickMessages();
  const dispatch = useQuickMessagesDispatch();
  const confirmSave = useConfirmSave('quickMessages');
  const { quickMessageRunner } = useServices();
  const [initialDraft] = useRetainedState('initialDraft', () => {
    const stored = messages.find(({ id }) => id === params?.messageId);
    return stored
      ? createMessageDraft(stored)
      : createNewMessageDraft(
          createUniqueName(`Message ${messages.length + 1}`, messages),
          params?.requestDraft,
        );
  });
  const [draft, setDraft] = useRetainedState('draft', initialDraft);
  const isSavedRef = useRef(false);
  const { value: message, error } = parseMessageDraft(draft);

  function saveMessage(): void {
    if (message && !isSavedRef.current) {
      isSavedRef.current = true;
      quickMessageRunner.removeRun(message.id);
      dispatch({ type: 'save', message });
      // Every caller but the Builder shows the saved message in its list.
      if (params?.requestDraft) {
        confirmSave('Saved on the Quick tab.');
      }
      navigation.goBack();
    }
  }

  return (
    <Screen title={params?.messageId ? 'Edit quick message' : 'New quick message'}>
      <ScrollContent>
        <RowGroup>
          <TextRow
            label="Name"
            value={draft.name}
            error={draft.name.trim() === '' ? error : null}
            autoCapitalize="sentences"
            selectTextOnFocus
            onChangeText={(name) => setDraft({ ...draft, name })}
          />
          <SegmentsRow
            label="Type"
            value={draft.kind}
            options={KIND_OPTIONS}
            onChange={(kind) => setDraft({ ...draft, kind })}
          />
        </RowGroup>
        <StepList
          kind={draft.kind}
          steps={draft.steps}
          onChange={(steps) => setDraft({ ...draft, steps })}
        />
      </ScrollContent>
      <DockedActions
        hint={error}
        actions={[{ ...SAVE_BUTTON, disabled: !message, onPress: saveMessage }]}
      />
      <DiscardGuard
        hasChanges={JSON.stringify(draft) !== JSON.stringify(initialDraft)}
        isSavedRef={isSavedRef}
      />
    </Screen>
  );
}
