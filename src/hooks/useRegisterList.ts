import { useCallback, type Dispatch } from 'react';

import type { RegisterDef } from '../models/schema/register';
import {
  createRegisterListState,
  reduceRegisterList,
  type RegisterListAction,
  type RegisterListState,
} from '../reducers/registerListReducer';
import { useApplyParam } from './useApplyParam';
import { useRetainedState } from './useRetainedState';

/** Holds the registers of the profile editor, and applies each new editedRegister to them. */
export function useRegisterList(
  initialRegisters: RegisterDef[],
  editedRegister: RegisterDef | undefined,
): [RegisterListState, Dispatch<RegisterListAction>] {
  const [list, setList] = useRetainedState('registerList', () =>
    createRegisterListState(initialRegisters),
  );
  const dispatch = useCallback(
    (action: RegisterListAction) => setList((state) => reduceRegisterList(state, action)),
    [setList],
  );
  useApplyParam('editedRegister', editedRegister, (register) =>
    dispatch({ type: 'save', register }),
  );
  return [list, dispatch];
}
