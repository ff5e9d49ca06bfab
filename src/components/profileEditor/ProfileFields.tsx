import type { ReactElement } from 'react';

import {
  POLL_INTERVAL_RANGE_MS,
  RESPONSE_TIMEOUT_RANGE_MS,
  type Profile,
} from '../../models/schema/profile';
import { formatCount } from '../../models/text/countText';
import { MoreOptions } from '../form/MoreOptions';
import { NumberRow } from '../form/NumberRow';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SlaveIdRow } from '../form/SlaveIdRow';
import { TextRow } from '../form/TextRow';
import { DeviceOptionsSection, ReadOptionsSection } from './ProfileOptionSections';

interface Props {
  profile: Profile;
  defaultName: string;
  nameError: string | null;
  onChange: (changes: Partial<Profile>) => void;
}

/** Everything in a profile but its registers. */
export function ProfileFields({ profile, defaultName, nameError, onChange }: Props): ReactElement {
  const ownIdCount = profile.registers.filter(({ slaveId }) => slaveId !== null).length;
  return (
    <>
      <Section icon="gauge" title="Profile">
        <RowGroup>
          <TextRow
            label="Name"
            placeholder={defaultName}
            autoCapitalize="sentences"
            value={profile.name}
            error={nameError}
            onChangeText={(name) => onChange({ name })}
          />
          <SlaveIdRow
            hint={
              ownIdCount > 0
                ? `Does not apply to ${formatCount(ownIdCount, 'register')} with Own slave ID.`
                : undefined
            }
            slaveId={profile.slaveId}
            onChange={(slaveId) => onChange({ slaveId })}
          />
          <NumberRow
            label="Poll interval"
            unit="ms"
            range={POLL_INTERVAL_RANGE_MS}
            value={profile.pollMs}
            onChange={(pollMs) => onChange({ pollMs })}
          />
          <NumberRow
            label="Response timeout"
            unit="ms"
            range={RESPONSE_TIMEOUT_RANGE_MS}
            value={profile.timeoutMs}
            onChange={(timeoutMs) => onChange({ timeoutMs })}
          />
        </RowGroup>
      </Section>
      <MoreOptions hasError={[profile.maxReadCount, profile.requestGapMs].some(Number.isNaN)}>
        <ReadOptionsSection profile={profile} onChange={onChange} />
        <DeviceOptionsSection profile={profile} onChange={onChange} />
      </MoreOptions>
    </>
  );
}
