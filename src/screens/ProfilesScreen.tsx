import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '../components/common/AddButton';
import { AppButton } from '../components/common/AppButton';
import { CardList } from '../components/common/CardList';
import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { CountedHeading } from '../components/common/CountedHeading';
import { EmptyCollectionState } from '../components/common/EmptyCollectionState';
import { Screen } from '../components/common/Screen';
import { AddProfileDialog } from '../components/profiles/AddProfileDialog';
import { ProfileCard } from '../components/profiles/ProfileCard';
import { ShareProfileDialog } from '../components/profiles/ShareProfileDialog';
import { layout } from '../constants/layout';
import { useProfiles, useProfilesDispatch } from '../context/ProfilesContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../hooks/useStore';
import { countWrites } from '../models/report/writeHistory';
import type { Profile } from '../models/schema/profile';
import type { WriteHistory } from '../models/schema/writeHistory';
import { formatCount } from '../models/text/countText';

type ProfileDialogState = { kind: 'add' } | { kind: 'share' | 'delete'; profile: Profile };

function describeDeletion(
  { registers }: Profile,
  { records }: WriteHistory,
  isServed: boolean,
): string {
  const servingText = isServed ? 'The phone will stop answering as this device. ' : '';
  const text = `${servingText}The profile and its ${formatCount(registers.length, 'register')} will be removed from this phone.`;
  return records.length === 0
    ? text
    : `${text} So will its list of ${formatCount(countWrites(records), 'write')} for the report, which no backup has.`;
}

function ProfilesHeading({ count }: { count: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.heading}>
      <CountedHeading title="Profiles" count={count}>
        <AppButton
          variant="text"
          icon="folder-outline"
          label="Recordings"
          onPress={() => navigation.navigate('Recordings')}
        />
      </CountedHeading>
    </View>
  );
}

export function ProfilesScreen(): ReactElement {
  const profiles = useProfiles();
  const { recordingGuard, slaveServer, writeHistoryStore } = useServices();
  const server = useStore(slaveServer);
  const dispatch = useProfilesDispatch();
  const [dialog, setDialog] = useState<ProfileDialogState | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <Screen title="Profiles">
      {profiles.length === 0 ? (
        <>
          <View style={styles.emptyHeading}>
            <ProfilesHeading count={0} />
          </View>
          <EmptyCollectionState
            collectionKey="profiles"
            icon="gauge"
            title="No profiles yet — create one to monitor registers"
            hint="Tap + to start from a device template, a register map file or a blank profile."
          />
        </>
      ) : (
        <CardList
          data={profiles}
          keyExtractor={({ id }) => id}
          header={<ProfilesHeading count={profiles.length} />}
          renderCard={(profile, index) => (
            <ProfileCard
              profile={profile}
              index={index}
              profileCount={profiles.length}
              onShare={() => setDialog({ kind: 'share', profile })}
              onDelete={() => setDialog({ kind: 'delete', profile })}
            />
          )}
        />
      )}
      <AddButton label="Add profile" onPress={() => setDialog({ kind: 'add' })} />
      {dialog?.kind === 'add' && <AddProfileDialog onDismiss={closeDialog} />}
      {dialog?.kind === 'share' && (
        <ShareProfileDialog profile={dialog.profile} onDismiss={closeDialog} />
      )}
      {dialog?.kind === 'delete' && (
        <ConfirmDialog
          title={`Delete ${dialog.profile.name}?`}
          message={describeDeletion(
            dialog.profile,
            writeHistoryStore.getHistory(dialog.profile.id),
            server.status !== 'stopped' && server.profileId === dialog.profile.id,
          )}
          confirmLabel="Delete"
          onConfirm={() =>
            recordingGuard.confirmDelete(dialog.profile, () =>
              dispatch({ type: 'delete', id: dialog.profile.id }),
            )
          }
          onDismiss={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The button's own padding provides the space around the heading.
  heading: { marginVertical: -10, marginRight: -10 },
  emptyHeading: { padding: layout.gutter },
});
