import { memo, type Dispatch, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { describeRegister } from '../../models/profiles/describeRegister';
import { MAX_PROFILE_REGISTER_COUNT } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { getQualifiedName, getRegisterName } from '../../models/values/registerDisplay';
import type { RegisterListAction } from '../../reducers/registerListReducer';
import { OverflowMenu, type MenuAction } from '../common/ActionMenu';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { cardSurface } from '../common/cardStyles';
import { createMoveActions } from '../common/moveActions';

/** Any space but one that follows a separator, so that a line breaks only between two parts. */
const INNER_SPACE_PATTERN = /(?<!·) /g;

export interface RegisterHandlers {
  dispatch: Dispatch<RegisterListAction>;
  onEdit: (register: RegisterDef) => void;
  onDuplicate: (register: RegisterDef) => void;
}

interface Props extends RegisterHandlers {
  register: RegisterDef;
  /** null in a search, where the neighbouring rows are not the register's neighbours. */
  index: number | null;
  registerCount: number;
  isHighlighted: boolean;
  /** If true, a tap puts the register that is being moved above this one. */
  isMoveTarget: boolean;
}

/** It is memoised, so that a keystroke in the profile's fields renders no row. */
export const RegisterListRow = memo(function RegisterListRow(props: Props): ReactElement {
  const { register, index, registerCount, isHighlighted, isMoveTarget, dispatch } = props;
  const { addressNotation } = useSettings();
  const { id } = register;
  const name = getQualifiedName(register, addressNotation);
  const description = describeRegister(register, addressNotation);
  const moveRegister = (offset: number): void => dispatch({ type: 'move', id, offset });
  const menuActions: MenuAction[] = [
    {
      label: 'Duplicate',
      icon: 'content-copy',
      disabled: registerCount >= MAX_PROFILE_REGISTER_COUNT,
      onPress: () => props.onDuplicate(register),
    },
    ...(index === null ? [] : createMoveActions(index, registerCount, moveRegister)),
    {
      label: 'Move to…',
      icon: 'swap-vertical',
      disabled: registerCount === 1,
      onPress: () => dispatch({ type: 'startMove', register }),
    },
  ];
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      <TouchableRipple
        role="button"
        aria-label={`${isMoveTarget ? 'Move above' : 'Edit'} ${name}`}
        accessibilityHint={description}
        onPress={() =>
          isMoveTarget ? dispatch({ type: 'finishMove', beforeId: id }) : props.onEdit(register)
        }
        style={styles.fill}
      >
        <View style={styles.summary}>
          <AppText variant="strong">{getRegisterName(register, addressNotation)}</AppText>
          <AppText variant="detail" color="textSecondary">
            {description.replace(INNER_SPACE_PATTERN, '\u00A0')}
          </AppText>
        </View>
      </TouchableRipple>
      {!isMoveTarget && (
        <>
          <AppIconButton
            icon="delete-outline"
            color="error"
            label={`Delete ${name}`}
            onPress={() => dispatch({ type: 'delete', register })}
          />
          <OverflowMenu label={`More actions for ${name}`} actions={menuActions} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',

    borderWidth: 1,
    borderColor: colors.surface,
    overflow: 'hidden',
  },
  highlighted: { borderColor: colors.accent },
  fill: { flex: 1 },
  summary: { paddingVertical: 10, paddingLeft: layout.rowPadding, paddingRight: 8 },
});
