import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';

import { SAVE_BUTTON } from '../components/common/buttonPresets';
import { CardList } from '../components/common/CardList';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { DockedActions } from '../components/common/DockedActions';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/form/Section';
import { ProfileFields } from '../components/profileEditor/ProfileFields';
import { RegisterListRow } from '../components/profileEditor/RegisterListRow';
import { INVALID_FIELD_MESSAGE, REGISTER_LIMIT_MESSAGE } from '../constants/messages';
import { useProfiles } from '../context/ProfilesContext';
import { useOpenTab } from '../hooks/useOpenTab';
import { useRetainedState } from '../hooks/useRetainedState';
import { useSaveProfile } from '../hooks/useSaveProfile';
import { createNextRegister } from '../models/profiles/registerDraft';
import { MAX_PROFILE_REGISTER_COUNT, profileSchema, type Profile } from '../models/schema/profile';
import type { RegisterDef } from '../models/schema/register';
import { upsertById } from '../reducers/upsertById';

type ProfileSource = { profileId: string } | { draft: Profile };

/** The register editor returns its result in editedRegister. */
type Props = StaticScreenProps<ProfileSource & { editedRegister?: RegisterDef }>;

function getInitialProfile(source: ProfileSource, profiles: Profile[]): Profile {
  if ('draft' in source) {
    return source.draft;
  }
  const profile = profiles.find(({ id }) => id === source.profileId);
  if (profile === undefined) {
    throw new Error(`no profile has profileId ${source.profileId}`);
  }
  return profile;
}

export function ProfileEditorScreen({ route: { params } }: Props): ReactElement {
  const navigation = useNavigation();
  const { openMonitor, openProfiles } = useOpenTab();
  const profiles = useProfiles();
  const saveProfile = useSaveProfile();
  const [initialProfile] = useRetainedState('initialProfile', () =>
    getInitialProfile(params, profiles),
  );
  const [draft, setDraft] = useRetainedState('draft', initialProfile);
  const [appliedRegister, setAppliedRegister] = useRetainedState<RegisterDef | null>(
    'appliedRegister',
    null,
  );
  const isSavedRef = useRef(false);

  const { registers } = draft;
  const updateDraft = (changes: Partial<Profile>): void => setDraft({ ...draft, ...changes });
  if (params.editedRegister && params.editedRegister !== appliedRegister) {
    setAppliedRegister(params.editedRegister);
    updateDraft({ registers: upsertById(registers, params.editedRegister) });
  }

  const isNew = 'draft' in params;
  const isPrefilled = isNew && initialProfile.registers.length > 0;
  const isFull = registers.length >= MAX_PROFILE_REGISTER_COUNT;
  // The register editor has already checked each register.
  const isValid = profileSchema.safeParse({ ...draft, registers: [] }).success;
  const defaultName = Number.isNaN(draft.slaveId) ? '' : `Slave ${draft.slaveId}`;
  const limitHint = isFull ? REGISTER_LIMIT_MESSAGE : null;

  function editRegister(register: RegisterDef): void {
    navigation.navigate('RegisterEditor', {
      register,
      isNew: !registers.includes(register),
      profileSlaveId: draft.slaveId,
    });
  }

  function handleSave(): void {
    if (isSavedRef.current) {
      return;
    }
    isSavedRef.current = true;
    saveProfile({ ...draft, name: draft.name.trim() || defaultName });
    if (isPrefilled) {
      openMonitor(draft.id);
    } else if (isNew) {
      openProfiles();
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen title={isNew ? 'New profile' : 'Edit profile'}>
      <CardList
        data={registers}
        keyExtractor={({ id }) => id}
        header={
          <>
            <ProfileFields profile={draft} defaultName={defaultName} onChange={updateDraft} />
            <Section
              icon="format-list-bulleted"
              title={`Registers (${registers.length})`}
              description={
                registers.length === 0
                  ? 'Add a register for each value that you want to watch.'
                  : undefined
              }
            />
          </>
        }
        renderCard={(register) => (
          <RegisterListRow
            register={register}
            onEdit={() => editRegister(register)}
            onDelete={() =>
              updateDraft({ registers: registers.filter((other) => other !== register) })
            }
          />
        )}
      />
      <DockedActions
        hint={isValid ? limitHint : INVALID_FIELD_MESSAGE}
        actions={[
          {
            label: 'Add register',
            icon: 'plus',
            variant: 'outlined',
            disabled: isFull,
            onPress: () => editRegister(createNextRegister(registers.at(-1))),
          },
          { ...SAVE_BUTTON, disabled: !isValid, onPress: handleSave },
        ]}
      />
      <DiscardGuard hasChanges={draft !== initialProfile || isPrefilled} isSavedRef={isSavedRef} />
    </Screen>
  );
}
