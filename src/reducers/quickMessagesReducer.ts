import { insertElement, moveElement, upsertById } from '../models/lists/itemLists';
import { quickMessageSchema, type QuickMessage } from '../models/schema/quickMessage';

type QuickMessagesAction =
  | { type: 'save'; message: Omit<QuickMessage, 'order'> }
  | { type: 'insert'; index: number; message: QuickMessage }
  | { type: 'delete'; id: string }
  | { type: 'move'; index: number; offset: -1 | 1 };

function assignOrder(messages: QuickMessage[]): QuickMessage[] {
  return messages.map((message, order) =>
    message.order === order ? message : { ...message, order },
  );
}

/** Keeps each message's order equal to its index. */
export function reduceQuickMessages(
  messages: QuickMessage[],
  action: QuickMessagesAction,
): QuickMessage[] {
  switch (action.type) {
    case 'save':
      return assignOrder(
        upsertById(messages, quickMessageSchema.parse({ ...action.message, order: 0 })),
      );
    case 'insert':
      return assignOrder(insertElement(messages, action.index, action.message));
    case 'delete':
      return assignOrder(messages.filter(({ id }) => id !== action.id));
    case 'move':
      return assignOrder(moveElement(messages, action.index, action.offset));
  }
}
