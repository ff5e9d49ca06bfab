import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Candidate } from '../../devices/recognition/candidate';
import { useConnection } from '../../hooks/useConnection';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useMonitorCandidate } from '../../hooks/useMonitorCandidate';
import { usePreviewPoller } from '../../hooks/usePreviewPoller';
import { useStore } from '../../hooks/useStore';
import { isFailedReading } from '../../models/monitor/reading';
import { MAX_PROFILE_REGISTER_COUNT } from '../../models/schema/profile';
import { formatValueWithUnit } from '../../models/values/registerDisplay';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { START_BUTTON } from '../common/buttonPresets';
import { ListCard } from '../common/ListCard';
import { StatTiles, type Stat } from '../common/StatTiles';
import type { StatusLabelProps } from '../common/StatusLabel';
import { MAP_STATUS_LABELS } from '../templates/DeviceCard';
import { UnitProfileDialog } from './UnitProfileDialog';

function describeEvidence(candidate: Candidate): string {
  switch (candidate.source) {
    case 'template':
      return 'Its values fit';
    case 'sunSpec':
      return 'It reports its own SunSpec layout';
    case 'library':
      return candidate.model === null
        ? 'Its fixed values fit'
        : `It reports model ${candidate.model}`;
  }
}

function getEvidenceLabel(candidate: Candidate): StatusLabelProps {
  const text = describeEvidence(candidate);
  return candidate.isCertain
    ? { icon: 'check-circle-outline', color: 'success', text }
    : { icon: 'help-circle-outline', color: 'warning', text: `Likely · ${text}` };
}

function getNote(candidate: Candidate): string {
  if (candidate.source !== 'sunSpec' || candidate.uncoveredModelIds.length === 0) {
    return candidate.profile.note;
  }
  const ids = candidate.uncoveredModelIds;
  return `Not covered: SunSpec ${ids.length > 1 ? 'models' : 'model'} ${ids.join(', ')}.`;
}

/** The values of the search are grey. Once the bus is free they are polled, and turn to the live colour. */
function CandidateValues({ profile, previewValues }: Candidate): ReactElement {
  const previewProfile = useMemo(
    () => ({ ...profile, registers: previewValues.map(({ register }) => register) }),
    [profile, previewValues],
  );
  const { poller } = usePreviewPoller(previewProfile);
  const readings = useStore(poller.readings);
  const isConnected = useConnection().state === 'connected';

  useEffect(() => {
    const removers = previewProfile.registers.map((register) => poller.addRegister(register));
    return () => removers.forEach((removeRegister) => removeRegister());
  }, [poller, previewProfile]);

  const stats = previewValues.map(({ register, sample }): Stat => {
    const reading = readings.get(register);
    const hasFailed = !isConnected || (reading !== undefined && isFailedReading(reading));
    return {
      label: register.label,
      value: hasFailed ? '--' : formatValueWithUnit(register, reading ?? sample),
      color: reading && !hasFailed ? 'accent' : 'textSecondary',
    };
  });
  return <StatTiles stats={stats} />;
}

export function CandidateCard({ candidate }: { candidate: Candidate }): ReactElement {
  const { listUnitProfiles, monitorCandidate } = useMonitorCandidate(candidate);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isLandscape = useIsLandscape();
  const { name, registers } = candidate.profile;
  const note = getNote(candidate);
  const label = registers.length > MAX_PROFILE_REGISTER_COUNT ? 'Choose registers' : 'Monitor';
  const handlePress = (): void =>
    listUnitProfiles().length > 0 ? setIsDialogVisible(true) : void monitorCandidate();
  return (
    <ListCard
      icon="chip"
      title={name}
      metadata={[
        getEvidenceLabel(candidate),
        candidate.source === 'library' && MAP_STATUS_LABELS[candidate.map.status],
      ]}
      onPress={handlePress}
    >
      <View style={isLandscape ? styles.row : styles.column}>
        <View style={isLandscape && styles.fill}>
          <CandidateValues {...candidate} />
        </View>
        <AppButton
          {...START_BUTTON}
          label={label}
          accessibilityLabel={`${label}: ${name}`}
          onPress={handlePress}
        />
      </View>
      {note !== '' && (
        <AppText variant="detail" color="textSecondary">
          {note}
        </AppText>
      )}
      {isDialogVisible && (
        <UnitProfileDialog
          profiles={listUnitProfiles()}
          onSelect={(profile) => void monitorCandidate(profile)}
          onDismiss={() => setIsDialogVisible(false)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  column: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
});
