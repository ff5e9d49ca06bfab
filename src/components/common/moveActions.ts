import type { MenuAction } from './ActionMenu';

/** Returns the menu actions that reorder the element at index of a list of count elements. */
export function createMoveActions(
  index: number,
  count: number,
  onMove: (offset: -1 | 1) => void,
): MenuAction[] {
  return [
    { label: 'Move up', icon: 'arrow-up', disabled: index === 0, onPress: () => onMove(-1) },
    {
      label: 'Move down',
      icon: 'arrow-down',
      disabled: index === count - 1,
      onPress: () => onMove(1),
    },
  ];
}
