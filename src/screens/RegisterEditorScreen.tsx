import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';

import { DiscardGuard } from '../components/common/DiscardGuard';
import { DockedActions } from '../components/common/DockedActions';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { MoreOptions } from '../components/form/MoreOptions';
import {
  AlarmSection,
  ReadingSection,
  WriteSection,
} from '../components/profileEditor/RegisterOptionSections';
import { RegisterRows, type RegisterFormProps } from '../components/profileEditor/RegisterRows';
import { INVALID_FIELD_MESSAGE } from '../constants/messages';
import { useSettings } from '../context/SettingsContext';
import { useRetainedState } from '../hooks/useRetainedState';
import { findRegisterErrors, normalizeRegister } from '../models/profiles/registerDraft';
import { formatValueLabels, parseValueLabels } from '../models/profiles/valueLabelText';
import { isNumericRegister, type RegisterDef } from '../models/schema/register';
import { describeAddress } from '../models/text/address';

type Props = StaticScreenProps<{ register: RegisterDef; isNew: boolean; profileSlaveId: number }>;

/** The nullable fields that are behind "More options". */
const OPTION_FIELDS = [
  'slaveId',
  'bitOffset',
  'bitCount',
  'minValue',
  'maxValue',
  'alarmLow',
  'alarmHigh',
] as const;

/** Edits one register and returns it to the profile editor, which saves it. */
export function RegisterEditorScreen({ route: { params } }: Props): ReactElement {
  const navigation = useNavigation();
  const { addressNotation } = useSettings();
  const initialLabelText = formatValueLabels(params.register.valueLabels);
  const [draft, setDraft] = useRetainedState('draft', params.register);
  const [valueLabelText, setValueLabelText] = useRetainedState('valueLabelText', initialLabelText);
  const isSavedRef = useRef(false);

  const register = normalizeRegister(draft);
  const errors = findRegisterErrors(register);
  const valueLabels = parseValueLabels(register.dataType === 'string' ? '' : valueLabelText);
  const isValid = Object.keys(errors).length === 0 && valueLabels.error === undefined;
  const defaultLabel = errors.address ? '' : describeAddress(register, addressNotation);
  const formProps: RegisterFormProps = {
    register,
    errors,
    onChange: (changes) => setDraft({ ...draft, ...changes }),
  };

  function handleDone(): void {
    const editedRegister = {
      ...register,
      label: register.label.trim() || defaultLabel,
      unit: register.unit.trim(),
      valueLabels: valueLabels.value,
    };
    isSavedRef.current = true;
    navigation.dispatch(StackActions.popTo('ProfileEditor', { editedRegister }, { merge: true }));
  }

  return (
    <Screen title={params.isNew ? 'New register' : 'Edit register'}>
      <ScrollContent>
        <RegisterRows {...formProps} defaultLabel={defaultLabel} />
        <MoreOptions
          isInitiallyOpen={
            register.isWritable ||
            initialLabelText !== '' ||
            OPTION_FIELDS.some((field) => register[field] !== null)
          }
          hasError={
            valueLabels.error !== undefined || OPTION_FIELDS.some((field) => field in errors)
          }
        >
          {isNumericRegister(register) && <AlarmSection {...formProps} />}
          <WriteSection {...formProps} />
          <ReadingSection
            {...formProps}
            profileSlaveId={params.profileSlaveId}
            valueLabelText={valueLabelText}
            valueLabelError={valueLabels.error}
            onChangeValueLabelText={setValueLabelText}
          />
        </MoreOptions>
      </ScrollContent>
      <DockedActions
        hint={isValid ? null : INVALID_FIELD_MESSAGE}
        actions={[
          {
            label: 'Done',
            icon: 'check',
            variant: 'pill',
            disabled: !isValid,
            onPress: handleDone,
          },
        ]}
      />
      <DiscardGuard
        hasChanges={draft !== params.register || valueLabelText !== initialLabelText}
        isSavedRef={isSavedRef}
      />
    </Screen>
  );
}
