import { insertElement, moveElement, upsertById } from '../models/lists/itemLists';
import type { RegisterDef } from '../models/schema/register';

/** The registers of the profile editor's draft. */
export interface RegisterListState {
  registers: RegisterDef[];
  /** null while the search is closed. */
  query: string | null;
  /** The stack of deletions that Undo can revert. The latest is last. */
  deletions: { register: RegisterDef; index: number }[];
  /** The register whose new position the user is choosing. */
  movingRegister: RegisterDef | null;
  /** Where the register that is being created will be inserted. */
  insertionIndex: number;
  /** The register that was added, moved or restored last. Each new object scrolls it into view. */
  highlight: { id: string } | null;
}

export type RegisterListAction =
  | { type: 'search'; query: string | null }
  /** Without afterId, the new register will be the last. */
  | { type: 'prepareInsertion'; afterId?: string }
  | { type: 'save' | 'delete' | 'startMove'; register: RegisterDef }
  | { type: 'move'; id: string; offset: number }
  /** Without beforeId, the moving register becomes the last. */
  | { type: 'finishMove'; beforeId?: string }
  | { type: 'cancelMove' | 'undoDeletion' | 'clearDeletions' };

export function createRegisterListState(registers: RegisterDef[]): RegisterListState {
  return {
    registers,
    query: null,
    deletions: [],
    movingRegister: null,
    insertionIndex: registers.length,
    highlight: null,
  };
}

/** Also closes the search, which could hide register, and ends Undo, whose indices no longer apply. */
function insertRegister(
  registers: RegisterDef[],
  register: RegisterDef,
  index: number,
): RegisterListState {
  const state = createRegisterListState(insertElement(registers, index, register));
  return { ...state, highlight: { id: register.id } };
}

function findRegisterIndex(registers: RegisterDef[], id: string): number {
  return registers.findIndex((register) => register.id === id);
}

function finishMove(state: RegisterListState, beforeId: string | undefined): RegisterListState {
  const { registers, movingRegister } = state;
  if (movingRegister === null || movingRegister.id === beforeId) {
    return { ...state, movingRegister: null };
  }
  const others = registers.filter(({ id }) => id !== movingRegister.id);
  const index = beforeId === undefined ? others.length : findRegisterIndex(others, beforeId);
  return insertRegister(others, movingRegister, index);
}

export function reduceRegisterList(
  state: RegisterListState,
  action: RegisterListAction,
): RegisterListState {
  const { registers, deletions, query } = state;
  switch (action.type) {
    case 'search':
      return { ...state, query: action.query, highlight: null };
    case 'prepareInsertion': {
      const { afterId } = action;
      const insertionIndex =
        afterId === undefined ? registers.length : findRegisterIndex(registers, afterId) + 1;
      return { ...state, insertionIndex };
    }
    case 'save':
      return findRegisterIndex(registers, action.register.id) === -1
        ? insertRegister(registers, action.register, state.insertionIndex)
        : { ...state, registers: upsertById(registers, action.register) };
    case 'delete': {
      const { register } = action;
      return {
        ...state,
        registers: registers.filter(({ id }) => id !== register.id),
        deletions: [...deletions, { register, index: findRegisterIndex(registers, register.id) }],
      };
    }
    case 'undoDeletion': {
      const deletion = deletions.at(-1);
      return deletion
        ? {
            ...insertRegister(registers, deletion.register, deletion.index),
            query,
            deletions: deletions.slice(0, -1),
          }
        : state;
    }
    case 'clearDeletions':
      return { ...state, deletions: [] };
    case 'move': {
      const { id, offset } = action;
      const movedRegisters = moveElement(registers, findRegisterIndex(registers, id), offset);
      return { ...createRegisterListState(movedRegisters), highlight: { id } };
    }
    case 'startMove':
      return { ...state, movingRegister: action.register, deletions: [], highlight: null };
    case 'cancelMove':
      return { ...state, movingRegister: null };
    case 'finishMove':
      return finishMove(state, action.beforeId);
  }
}
