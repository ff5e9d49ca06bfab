import type { Dispatch, ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { RegisterDef } from '../../models/schema/register';
import { getQualifiedName } from '../../models/values/registerDisplay';
import type { RegisterListAction } from '../../reducers/registerListReducer';
import { DockedActions } from '../common/DockedActions';

interface Props {
  register: RegisterDef;
  dispatch: Dispatch<RegisterListAction>;
}

/** The editor's docked buttons while the user chooses a new position for register. */
export function MoveActions({ register, dispatch }: Props): ReactElement {
  const name = getQualifiedName(register, useSettings().addressNotation);
  const cancelMove = (): void => dispatch({ type: 'cancelMove' });
  useAndroidBack(cancelMove);
  return (
    <DockedActions
      hint={`Tap a register to put “${name}” above it`}
      actions={[
        {
          label: 'Cancel',
          variant: 'outlined',
          color: 'textSecondary',
          onPress: cancelMove,
        },
        {
          label: 'Move to the end',
          variant: 'outlined',
          onPress: () => dispatch({ type: 'finishMove' }),
        },
      ]}
    />
  );
}
