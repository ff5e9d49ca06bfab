import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { useConnection } from '../../hooks/useConnection';
import { getUsbTiming } from '../../models/connection/linkTiming';
import { estimateCycle, type PlanTiming } from '../../models/monitor/pollPlan';
import { REQUEST_GAP_RANGE_MS, type Profile } from '../../models/schema/profile';
import { REGISTER_COUNT_RANGE } from '../../models/schema/register';
import type { SerialConfig } from '../../models/schema/serialConfig';
import { formatCount } from '../../models/text/countText';
import { AppText } from '../common/AppText';
import { StatTiles, type Stat } from '../common/StatTiles';
import { FramingRow } from '../connection/FramingRow';
import { SerialConfigRows } from '../connection/SerialConfigRows';
import { NumberRow } from '../form/NumberRow';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SwitchRow } from '../form/SwitchRow';
import { TextRow } from '../form/TextRow';

/** Constant values for the fields that do not affect which reads a cycle makes. */
const PLAN_INDEPENDENT_FIELDS = { name: '', note: '', pollMs: 0, timeoutMs: 0 };

interface Props {
  profile: Profile;
  onChange: (changes: Partial<Profile>) => void;
}

/** Returns the serial settings that the profile is most likely to be polled with. */
function useExpectedConfig(profile: Profile): SerialConfig {
  const { transport, config } = useConnection();
  const { defaultConfig } = useSettings();
  return transport === 'usb' ? config : (profile.serialConfig ?? defaultConfig);
}

function createCycleStat(profile: Profile, timing: PlanTiming, readAcrossGaps: boolean): Stat {
  const { requestCount, cycleMs } = estimateCycle({ ...profile, readAcrossGaps }, timing);
  return {
    label: `${readAcrossGaps ? 'On' : 'Off'}: ${formatCount(requestCount, 'request')}`,
    value: `${Math.round(cycleMs)} ms`,
    color: readAcrossGaps === profile.readAcrossGaps ? 'accent' : 'textSecondary',
  };
}

/** Planning a large profile is too slow for a keystroke, so it is repeated only if profile differs. */
const CycleEstimates = memo(function CycleEstimates({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const config = useExpectedConfig(profile);
  const timing = {
    ...getUsbTiming(config, profile.framing),
    interFrameMs: useSettings().interFrameMs,
  };
  return (
    <>
      <StatTiles
        stats={[createCycleStat(profile, timing, false), createCycleStat(profile, timing, true)]}
      />
      <AppText
        variant="detail"
        color="textSecondary"
      >{`Estimated cycle time at ${config.baudRate} baud.`}</AppText>
    </>
  );
}, isEqual);

export function ReadOptionsSection({ profile, onChange }: Props): ReactElement {
  const { slaveId, maxReadCount, requestGapMs, registers } = profile;
  const canEstimate =
    registers.length > 0 && ![slaveId, maxReadCount, requestGapMs].some(Number.isNaN);
  return (
    <Section icon="speedometer" title="Read options">
      <RowGroup>
        <NumberRow
          label="Longest read"
          hint="The most registers that the device gives in one request."
          range={REGISTER_COUNT_RANGE}
          value={maxReadCount}
          onChange={(value) => onChange({ maxReadCount: value })}
        />
        <NumberRow
          label="Request gap"
          unit="ms"
          hint="The pause that the device needs before each request."
          range={REQUEST_GAP_RANGE_MS}
          value={requestGapMs}
          onChange={(value) => onChange({ requestGapMs: value })}
        />
        <SwitchRow
          label="Read across gaps"
          hint="Faster, but also reads the addresses between yours. A few devices clear a register when it is read."
          value={profile.readAcrossGaps}
          onChange={(readAcrossGaps) => onChange({ readAcrossGaps })}
        />
      </RowGroup>
      {canEstimate && <CycleEstimates profile={{ ...profile, ...PLAN_INDEPENDENT_FIELDS }} />}
    </Section>
  );
}

export function DeviceOptionsSection({ profile, onChange }: Props): ReactElement {
  const config = useExpectedConfig(profile);
  return (
    <Section icon="chip" title="Device">
      <RowGroup>
        <FramingRow value={profile.framing} onChange={(framing) => onChange({ framing })} />
        <SwitchRow
          label="Own serial settings"
          hint="Monitor offers to switch the adapter to them."
          value={profile.serialConfig !== null}
          onChange={(isOn) => onChange({ serialConfig: isOn ? config : null })}
        />
        {profile.serialConfig && (
          <SerialConfigRows
            config={profile.serialConfig}
            onChange={(serialConfig) => onChange({ serialConfig })}
          />
        )}
        <TextRow
          label="Note"
          multiline
          autoCapitalize="sentences"
          value={profile.note}
          onChangeText={(note) => onChange({ note })}
        />
      </RowGroup>
    </Section>
  );
}
