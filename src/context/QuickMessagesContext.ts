import { reduceQuickMessages } from '../reducers/quickMessagesReducer';
import { createReducerContext } from './createReducerContext';

export const [QuickMessagesProvider, useQuickMessages, useQuickMessagesDispatch] =
  createReducerContext('quickMessages', reduceQuickMessages);
