import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';

import { SAVE_BUTTON } from '../components/common/buttonPresets';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { DockedActions } from '../components/common/DockedActions';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { RowGroup } from '../components/form/RowGroup';
import { SwitchRow } from '../components/form/SwitchRow';
import { TextRow } from '../components/form/TextRow';
import { MessageKindRow } from '../components/quick/MessageKindRow';
import { StepList } from '../components/quick/StepList';
import { useQuickMessages, useQuickMessagesDispatch } from '../context/QuickMessagesContext';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { useConfirmSave } from '../hooks/useConfirmSave';
import { useRetainedState } from '../hooks/useRetainedState';
import { createUniqueName } from '../models/profiles/uniqueName';
import {
  createMessageDraft,
  createNewMessageDraft,
  parseMessageDraft,
  type FirstStep,
} from '../models/quick/quickMessageDraft';

const MAX_SUGGESTED_NAME_LENGTH = 24;

/** Without messageId, the screen creates a message. */
type Props = StaticScreenProps<Partial<{ messageId: string } & FirstStep> | undefined>;

export function QuickMessageEditorScreen({ route: { params } }: Props): ReactElement {
  const navigation = useNavigation();
  const messages = useQuickMessages();
  const dispatch = useQuickMessagesDispatch();
  const confirmSave = useConfirmSave('quickMessages');
  const { quickMessageRunner, newQuickMessageId } = useServices();
  const [initialDraft] = useRetainedState('initialDraft', () => {
    const stored = messages.find(({ id }) => id === params?.messageId);
    const name = params?.rawPayload?.text.trim() ?? `Message ${messages.length + 1}`;
    return stored
      ? createMessageDraft(stored)
      : createNewMessageDraft(
          createUniqueName(name.slice(0, MAX_SUGGESTED_NAME_LENGTH), messages),
          params,
        );
  });
  const [draft, setDraft] = useRetainedState('draft', initialDraft);
  const isSavedRef = useRef(false);
  const { value: message, error } = parseMessageDraft(draft, useSettings().allowReservedSlaveIds);

  function saveMessage(): void {
    if (message && !isSavedRef.current) {
      isSavedRef.current = true;
      quickMessageRunner.removeRun(message.id);
      dispatch({ type: 'save', message });
      if (params?.messageId === undefined) {
        newQuickMessageId.setState(message.id);
      }
      // A caller that supplies the first step has no list in which the message would appear.
      if (params?.requestDraft || params?.rawPayload) {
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
          <MessageKindRow draft={draft} onChange={setDraft} />
          <SwitchRow
            label="Ask before sending"
            value={draft.needsConfirmation}
            onChange={(needsConfirmation) => setDraft({ ...draft, needsConfirmation })}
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
