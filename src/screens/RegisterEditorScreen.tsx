import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';

import { DiscardGuard } from '../components/common/DiscardGuard';
import { DockedActions } from '../components/common/DockedActions';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { MoreOptions } from '../components/form/MoreOptions';
import {
  DisplaySection,
  ListingSection,
} from '../components/profileEditor/RegisterDisplaySections';
import {
  AlarmSection,
  ReadingSection,
  WriteSection,
} from '../components/profileEditor/RegisterOptionSections';
import { RegisterRows, type RegisterFormProps } from '../components/profileEditor/RegisterRows';
import { INVALID_FIELD_MESSAGE } from '../constants/messages';
import { useSettings } from '../context/SettingsContext';
import { useRetainedState } from '../hooks/useRetainedState';
import type { WordOrder } from '../modbus/values/dataTypes';
import {
  applyDraftChanges,
  finishRegister,
  resolveDraft,
  type LabelTexts,
} from '../models/profiles/registerDraft';
import { createRegister, isNumericRegister, type RegisterDef } from '../models/schema/register';
import { describeAddress } from '../models/text/address';

type Props = StaticScreenProps<{
  register: RegisterDef;
  /** Defaults to register. */
  initialDraft?: RegisterDef;
  isNew: boolean;
  profileSlaveId: number;
  /** The order of the device's values of several registers, if it is known. */
  deviceWordOrder?: WordOrder;
  /** The screen that receives editedRegister. The default is the profile editor. */
  returnScreen?: 'Import';
}>;

/** The fields behind "More options" that open it if they are set. Decimals and a group do not, as every template has them. */
const OPTION_FIELDS = [
  'slaveId',
  'bitOffset',
  'bitCount',
  'scaleFactorAddress',
  'valueLabels',
  'sentinelLabels',
  'bitLabels',
  'displayFormat',
  'readMode',
  'role',
  'isWritable',
  'minValue',
  'maxValue',
  'alarmLow',
  'alarmHigh',
] as const;

const DEFAULT_REGISTER = createRegister({ id: 'default' });

function hasOptions(register: RegisterDef): boolean {
  return OPTION_FIELDS.some(
    (field) => JSON.stringify(register[field]) !== JSON.stringify(DEFAULT_REGISTER[field]),
  );
}

/** Edits one register and returns it to the screen that opened the editor, which saves it. */
export function RegisterEditorScreen({ route: { params } }: Props): ReactElement {
  const navigation = useNavigation();
  const { addressNotation } = useSettings();
  const { initialDraft = params.register, deviceWordOrder } = params;
  const [draft, setDraft] = useRetainedState('draft', initialDraft);
  const [labelTexts, setLabelTexts] = useRetainedState<LabelTexts>('labelTexts', {});
  const isSavedRef = useRef(false);

  const original = params.isNew ? null : params.register;
  const { register, errors } = resolveDraft(draft, labelTexts, original);
  const isValid = Object.keys(errors).length === 0;
  const defaultLabel = errors.address ? '' : describeAddress(register, addressNotation);
  const formProps: RegisterFormProps = {
    register,
    errors,
    onChange: (changes) =>
      setDraft((previous) => applyDraftChanges(previous, changes, initialDraft, deviceWordOrder)),
    labelTexts,
    onChangeLabelText: (field, text) => setLabelTexts({ ...labelTexts, [field]: text }),
  };

  function handleDone(): void {
    const editedRegister = finishRegister(register, original, defaultLabel);
    isSavedRef.current = true;
    navigation.dispatch(
      StackActions.popTo(
        params.returnScreen ?? 'ProfileEditor',
        { editedRegister },
        { merge: true },
      ),
    );
  }

  return (
    <Screen title={params.isNew ? 'New register' : 'Edit register'}>
      <ScrollContent>
        <RegisterRows {...formProps} defaultLabel={defaultLabel} />
        <MoreOptions
          isInitiallyOpen={hasOptions(register)}
          hasError={'decimalCount' in errors || OPTION_FIELDS.some((field) => field in errors)}
        >
          {register.dataType !== 'string' && <DisplaySection {...formProps} />}
          {isNumericRegister(register) && <AlarmSection {...formProps} />}
          <WriteSection {...formProps} />
          <ReadingSection {...formProps} profileSlaveId={params.profileSlaveId} />
          <ListingSection {...formProps} />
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
        hasChanges={draft !== initialDraft || Object.keys(labelTexts).length > 0}
        isSavedRef={isSavedRef}
      />
    </Screen>
  );
}
