import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { REGISTER_LIMIT_MESSAGE } from '../../constants/messages';
import { useShowNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useConfirmSave } from '../../hooks/useConfirmSave';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useStore } from '../../hooks/useStore';
import { isReadOnlyRequest } from '../../modbus/pdu/request';
import { MAX_PROFILE_REGISTER_COUNT, type Profile } from '../../models/schema/profile';
import { canExtendProfile, extendProfile } from '../../models/slave/extendProfile';
import {
  describeFrequency,
  describeRowOutcome,
  type RequestRow,
} from '../../models/slave/requestStatistics';
import { formatCount } from '../../models/text/countText';
import { describeRequest } from '../../models/text/describeRequest';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { CardList } from '../common/CardList';
import { cardStyles, cardSurface } from '../common/cardStyles';
import { EmptyState } from '../common/EmptyState';
import { StatTiles, type Stat } from '../common/StatTiles';
import { StatusLabel } from '../common/StatusLabel';
import { TRAFFIC_APPEARANCES } from '../listen/trafficAppearances';

const STOPPED_TEXT = {
  title: 'Stand in for this device',
  hint: 'The phone answers a PLC or logger with the values that you set.',
};
const WAITING_TEXT = {
  title: 'Waiting for requests',
  hint: 'If none come, Listen shows the master’s serial settings and the IDs that it asks for.',
};

function RequestCard({ profile, row }: { profile: Profile; row: RequestRow }): ReactElement {
  const { slaveValueStore } = useServices();
  const { addressNotation } = useSettings();
  const saveProfile = useSaveProfile();
  const confirmSave = useConfirmSave('profiles');
  const showNotice = useShowNotice();
  const { request, outcome } = row;
  const requestText = describeRequest(request, addressNotation);
  const actionLabel = isReadOnlyRequest(request) ? 'Add these registers' : 'Allow this write';

  function addRegisters(): void {
    const extendedProfile = extendProfile(profile, request);
    const addedCount = extendedProfile.registers.length - profile.registers.length;
    if (extendedProfile.registers.length > MAX_PROFILE_REGISTER_COUNT) {
      showNotice(`${REGISTER_LIMIT_MESSAGE}.`);
      return;
    }
    saveProfile(extendedProfile);
    confirmSave(
      addedCount > 0 ? `Added ${formatCount(addedCount, 'register')}.` : 'Marked as writable.',
    );
  }

  return (
    <View style={[cardSurface, cardStyles.content]}>
      <AppText variant="strong">{requestText}</AppText>
      <StatusLabel icon="repeat" text={describeFrequency(row)} />
      <StatusLabel {...TRAFFIC_APPEARANCES[outcome.status]} text={describeRowOutcome(row)} />
      {canExtendProfile(slaveValueStore.openMemory(profile), request) && (
        <AppButton
          variant="outlined"
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${requestText}`}
          onPress={addRegisters}
          style={styles.button}
        />
      )}
    </View>
  );
}

/** What the master has asked for since the last start, one card for each range. */
export function RequestList({ profile }: { profile: Profile }): ReactElement {
  const { slaveServer } = useServices();
  const { status, profileId } = useStore(slaveServer);
  const { rows, requestCount, okCount, exceptionCount } = useStore(slaveServer.statistics);
  if (profileId !== profile.id || rows.length === 0) {
    const isRunning = profileId === profile.id && status !== 'stopped';
    return <EmptyState icon="reply" {...(isRunning ? WAITING_TEXT : STOPPED_TEXT)} />;
  }
  // A range stays at the top after its exception has ended, so that no card moves under a finger.
  const sortedRows = [...rows].sort(
    (first, second) => Math.sign(second.exceptionCount) - Math.sign(first.exceptionCount),
  );
  const stats: Stat[] = [
    { label: 'Requests', value: requestCount },
    { label: 'Answered', value: okCount },
    { label: 'Exceptions', value: exceptionCount, color: exceptionCount > 0 ? 'error' : undefined },
  ];
  return (
    <CardList
      data={sortedRows}
      keyExtractor={({ key }) => key}
      header={<StatTiles stats={stats} />}
      renderCard={(row) => <RequestCard profile={profile} row={row} />}
    />
  );
}

const styles = StyleSheet.create({ button: { marginTop: 4 } });
