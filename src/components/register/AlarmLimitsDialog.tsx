import { useState, type ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import {
  describeAlarmLimits,
  findLimitCopyTargets,
  previewCopiedLimits,
  selectCopiedLimits,
  type LimitsChange,
} from '../../models/monitor/alarm';
import { findRegisterErrors } from '../../models/profiles/registerDraft';
import { qualifyRepeatedLabels } from '../../models/profiles/repeatedLabels';
import { updateRegisters } from '../../models/profiles/updateRegisters';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import type { AddressNotation } from '../../models/text/address';
import { formatCount, formatList } from '../../models/text/countText';
import { getQualifiedName } from '../../models/values/registerDisplay';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { AlarmLimitRows } from '../form/AlarmLimitRows';
import { RowGroup } from '../form/RowGroup';
import { SwitchRow } from '../form/SwitchRow';

const MAX_LISTED_NAME_COUNT = 4;

interface Props {
  profile: Profile;
  register: RegisterDef;
  onDismiss: () => void;
}

function formatRegisterNames(registers: RegisterDef[], notation: AddressNotation): string {
  const names = registers.map((register) => getQualifiedName(register, notation));
  return formatList(names, MAX_LISTED_NAME_COUNT);
}

function describeChange(
  { registers, result, isValid }: LimitsChange,
  notation: AddressNotation,
): string {
  const oldText = describeAlarmLimits(registers[0]) ?? 'no limits';
  const newText = isValid
    ? (describeAlarmLimits(result) ?? 'no limits')
    : 'the high limit would be below the low limit';
  return `${formatRegisterNames(registers, notation)}: ${oldText} → ${newText}`;
}

export function AlarmLimitsDialog({ profile, register, onDismiss }: Props): ReactElement {
  const { addressNotation } = useSettings();
  const saveProfile = useSaveProfile();
  const [limits, setLimits] = useState({
    alarmLow: register.alarmLow,
    alarmHigh: register.alarmHigh,
  });
  const [includesOthers, setIncludesOthers] = useState(false);
  const editedRegister = { ...register, ...limits };
  const errors = findRegisterErrors(editedRegister);
  const hasErrors = Object.keys(errors).length > 0;
  const otherRegisters = findLimitCopyTargets(qualifyRepeatedLabels(profile), register);
  const targets = includesOthers && !hasErrors ? otherRegisters : [];
  const copiedLimits = selectCopiedLimits(register, limits);
  const changes = previewCopiedLimits(targets, copiedLimits);

  function saveLimits(): void {
    saveProfile(
      updateRegisters(updateRegisters(profile, [register], limits), targets, copiedLimits),
    );
    onDismiss();
  }

  const disabled = hasErrors || changes.some(({ isValid }) => !isValid);
  return (
    <AppDialog
      title="Alarm limits"
      actions={[{ label: 'Save', disabled, onPress: saveLimits }]}
      onDismiss={onDismiss}
      summary={
        changes.length > 0 &&
        changes.map((change) => (
          <AppText
            key={change.result.id}
            variant="hint"
            color={change.isValid ? 'textPrimary' : 'error'}
          >
            {describeChange(change, addressNotation)}
          </AppText>
        ))
      }
    >
      <RowGroup>
        <AlarmLimitRows
          register={editedRegister}
          highLimitError={errors.alarmHigh}
          onChange={(newLimits) => setLimits((previous) => ({ ...previous, ...newLimits }))}
        />
        {otherRegisters.length > 0 && (
          <SwitchRow
            label={`Also for ${formatCount(otherRegisters.length, 'other register')}`}
            hint={includesOthers ? undefined : formatRegisterNames(otherRegisters, addressNotation)}
            value={includesOthers}
            onChange={setIncludesOthers}
          />
        )}
      </RowGroup>
    </AppDialog>
  );
}
