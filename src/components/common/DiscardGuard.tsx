import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type RefObject } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  hasChanges: boolean;
  /** The screen sets it to true when it saves, so that it can leave in the same event. */
  isSavedRef: RefObject<boolean>;
}

/** Asks before its screen is left with unsaved changes, by the header's arrow or Android Back. */
export function DiscardGuard({ hasChanges, isSavedRef }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) =>
    isSavedRef.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );
  return (
    blockedAction && (
      <ConfirmDialog
        title="Discard changes?"
        message="Your changes have not been saved."
        confirmLabel="Discard"
        dismissLabel="Keep editing"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onDismiss={() => setBlockedAction(null)}
      />
    )
  );
}
