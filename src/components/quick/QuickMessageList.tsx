import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useQuickMessagesDispatch } from '../../context/QuickMessagesContext';
import { useServices } from '../../context/ServicesContext';
import { useScrollToNewItem } from '../../hooks/useScrollToNewItem';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useSendQuickMessage } from '../../hooks/useSendQuickMessage';
import { createUniqueName } from '../../models/profiles/uniqueName';
import { createId } from '../../models/schema/id';
import type { QuickMessage } from '../../models/schema/quickMessage';
import type { MenuAction } from '../common/ActionMenu';
import { CardList } from '../common/CardList';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { CountedHeading } from '../common/CountedHeading';
import { createMoveActions } from '../common/moveActions';
import { StatusLabel } from '../common/StatusLabel';
import { QuickMessageCard } from './QuickMessageCard';

export function QuickMessageList({ messages }: { messages: QuickMessage[] }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useQuickMessagesDispatch();
  const { sendMessage, confirmDialog } = useSendQuickMessage();
  const { quickMessageRunner, newQuickMessageId } = useServices();
  const listRef = useScrollToNewItem(messages, newQuickMessageId.getState());
  const disabledReason = useSendDisabledReason();
  const [messageToDelete, setMessageToDelete] = useState<QuickMessage | null>(null);

  function duplicateMessage(message: QuickMessage, index: number): void {
    const name = createUniqueName(message.name, messages);
    dispatch({ type: 'insert', index: index + 1, message: { ...message, id: createId(), name } });
  }

  function deleteMessage({ id }: QuickMessage): void {
    quickMessageRunner.removeRun(id);
    dispatch({ type: 'delete', id });
  }

  function createActions(message: QuickMessage, index: number): MenuAction[] {
    return [
      {
        label: 'Edit',
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('QuickMessageEditor', { messageId: message.id }),
      },
      ...createMoveActions(index, messages.length, (offset) =>
        dispatch({ type: 'move', index, offset }),
      ),
      { label: 'Duplicate', icon: 'content-copy', onPress: () => duplicateMessage(message, index) },
      { label: 'Delete', icon: 'delete-outline', onPress: () => setMessageToDelete(message) },
    ];
  }

  return (
    <>
      <CardList
        ref={listRef}
        data={messages}
        keyExtractor={({ id }) => id}
        header={
          <View style={styles.heading}>
            <CountedHeading title="Messages" count={messages.length} />
            {disabledReason ? (
              <StatusLabel icon="alert-outline" color="warning" text={disabledReason} />
            ) : (
              <StatusLabel icon="gesture-tap" text="Tap to send, hold to edit" />
            )}
          </View>
        }
        renderCard={(message, index) => (
          <QuickMessageCard
            message={message}
            actions={createActions(message, index)}
            onSend={() => sendMessage(message)}
          />
        )}
      />
      {confirmDialog}
      {messageToDelete && (
        <ConfirmDialog
          title={`Delete ${messageToDelete.name}?`}
          message="The quick message will be removed from this phone."
          confirmLabel="Delete"
          onConfirm={() => deleteMessage(messageToDelete)}
          onDismiss={() => setMessageToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
