import { useState, type ReactElement } from 'react';

import { useProfilesDispatch } from '../../context/ProfilesContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { applyAlarmLimits } from '../../models/monitor/alarm';
import { findRegisterErrors } from '../../models/profiles/registerDraft';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { formatCount } from '../../models/text/countText';
import { findSameUnitRegisters } from '../../models/trend/trend';
import { getQualifiedName } from '../../models/values/registerDisplay';
import { AppDialog } from '../common/AppDialog';
import { AlarmLimitRows } from '../form/AlarmLimitRows';
import { RowGroup } from '../form/RowGroup';
import { SwitchRow } from '../form/SwitchRow';

const MAX_LISTED_NAME_COUNT = 4;

interface Props {
  profile: Profile;
  register: RegisterDef;
  onDismiss: () => void;
}

export function AlarmLimitsDialog({ profile, register, onDismiss }: Props): ReactElement {
  const { clock } = useServices();
  const { addressNotation } = useSettings();
  const dispatch = useProfilesDispatch();
  const [limits, setLimits] = useState({
    alarmLow: register.alarmLow,
    alarmHigh: register.alarmHigh,
  });
  const [includesOthers, setIncludesOthers] = useState(false);
  const editedRegister = { ...register, ...limits };
  const errors = findRegisterErrors(editedRegister);
  const otherRegisters = findSameUnitRegisters(profile.registers, register);
  const otherNames = otherRegisters
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map((other) => getQualifiedName(other, addressNotation));

  function saveLimits(): void {
    const targets = includesOthers ? [register, ...otherRegisters] : [register];
    dispatch({
      type: 'save',
      profile: applyAlarmLimits(profile, targets, limits, clock.getEpochMs()),
    });
    onDismiss();
  }

  return (
    <AppDialog
      title="Alarm limits"
      actions={[{ label: 'Save', disabled: Object.keys(errors).length > 0, onPress: saveLimits }]}
      onDismiss={onDismiss}
    >
      <RowGroup>
        <AlarmLimitRows
          register={editedRegister}
          highLimitError={errors.alarmHigh}
          onChange={(changes) => setLimits((previous) => ({ ...previous, ...changes }))}
        />
        {otherRegisters.length > 0 && (
          <SwitchRow
            label={`Also for ${formatCount(otherRegisters.length, 'other register')}`}
            hint={otherNames.join(', ') + (otherRegisters.length > otherNames.length ? ', …' : '')}
            value={includesOthers}
            onChange={setIncludesOthers}
          />
        )}
      </RowGroup>
    </AppDialog>
  );
}
