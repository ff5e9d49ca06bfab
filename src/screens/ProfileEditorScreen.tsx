import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useRef, useState, type ReactElement } from 'react';

import { SAVE_BUTTON } from '../components/common/buttonPresets';
import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { DockedActions } from '../components/common/DockedActions';
import { Screen } from '../components/common/Screen';
import { MoveActions } from '../components/profileEditor/MoveActions';
import { ProfileFields } from '../components/profileEditor/ProfileFields';
import { RegisterList } from '../components/profileEditor/RegisterList';
import { INVALID_FIELD_MESSAGE, REGISTER_LIMIT_MESSAGE } from '../constants/messages';
import { useProfiles } from '../context/ProfilesContext';
import { useServices } from '../context/ServicesContext';
import { useOpenTab } from '../hooks/useOpenTab';
import { useRegisterList } from '../hooks/useRegisterList';
import { useRetainedState } from '../hooks/useRetainedState';
import { useSaveProfile } from '../hooks/useSaveProfile';
import { updateAutomaticName } from '../models/profiles/automaticName';
import { createNextRegister, duplicateRegister } from '../models/profiles/registerDraft';
import { createUniqueName } from '../models/profiles/uniqueName';
import { MAX_PROFILE_REGISTER_COUNT, profileSchema, type Profile } from '../models/schema/profile';
import type { RegisterDef } from '../models/schema/register';

type ProfileSource = { profileId: string } | { draft: Profile };

/** The register editor returns its result in editedRegister. */
type Props = StaticScreenProps<ProfileSource & { editedRegister?: RegisterDef }>;

function getInitialProfile(source: ProfileSource, profiles: Profile[]): Profile {
  if ('draft' in source) {
    return { ...source.draft, name: createUniqueName(source.draft.name, profiles) };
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
  const { recordingGuard } = useServices();
  const saveProfile = useSaveProfile();
  const [initialProfile] = useRetainedState('initialProfile', () =>
    getInitialProfile(params, profiles),
  );
  const [fields, setFields] = useRetainedState('fields', initialProfile);
  const [list, dispatch] = useRegisterList(initialProfile.registers, params.editedRegister);
  const isSavedRef = useRef(false);
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);

  const { registers, movingRegister } = list;
  const { slaveId } = fields;
  const draft = { ...fields, registers };
  const otherProfiles = profiles.filter(({ id }) => id !== draft.id);
  const defaultName = Number.isNaN(slaveId)
    ? ''
    : createUniqueName(`Slave ${slaveId}`, otherProfiles);
  const name = draft.name.trim() || defaultName;
  const isNameUsed = otherProfiles.some((profile) => profile.name === name);
  const isNew = 'draft' in params;
  // The status bar can open Act as device above this screen, and that can add registers.
  const hasNewerVersion = !isNew && !profiles.includes(initialProfile);
  const isPrefilled = isNew && initialProfile.registers.length > 0;
  const isFull = registers.length >= MAX_PROFILE_REGISTER_COUNT;
  // The register editor has already checked each register.
  const isValid = !isNameUsed && profileSchema.safeParse({ ...draft, registers: [] }).success;
  const limitHint = isFull ? REGISTER_LIMIT_MESSAGE : null;

  const changeQuery = useCallback(
    (query: string | null) => dispatch({ type: 'search', query }),
    [dispatch],
  );
  const editRegister = useCallback(
    (register: RegisterDef, isNewRegister = false) =>
      navigation.navigate('RegisterEditor', {
        register,
        isNew: isNewRegister,
        profileSlaveId: slaveId,
      }),
    [navigation, slaveId],
  );
  const editCopy = useCallback(
    (register: RegisterDef) => {
      dispatch({ type: 'prepareInsertion', afterId: register.id });
      editRegister(duplicateRegister(register), true);
    },
    [dispatch, editRegister],
  );

  function addRegister(): void {
    dispatch({ type: 'prepareInsertion' });
    editRegister(createNextRegister(registers.at(-1)), true);
  }

  function handleSave(): void {
    if (isSavedRef.current) {
      return;
    }
    isSavedRef.current = true;
    saveProfile(updateAutomaticName(initialProfile, { ...draft, name }, otherProfiles));
    if (isPrefilled) {
      openMonitor(draft.id);
    } else if (isNew) {
      openProfiles();
    } else {
      navigation.goBack();
    }
  }

  const requestSave = (): void => recordingGuard.confirmEdit(draft, handleSave);

  return (
    <Screen
      title={isNew ? 'New profile' : 'Edit profile'}
      search={{ label: 'Search registers', query: list.query, onChange: changeQuery }}
    >
      <RegisterList
        list={list}
        dispatch={dispatch}
        onEdit={editRegister}
        onDuplicate={editCopy}
        profileFields={
          <ProfileFields
            profile={draft}
            defaultName={defaultName}
            nameError={isNameUsed ? 'Another profile has this name' : null}
            onChange={(changes) => setFields({ ...fields, ...changes })}
          />
        }
      />
      {movingRegister ? (
        <MoveActions register={movingRegister} dispatch={dispatch} />
      ) : (
        <DockedActions
          hint={isValid ? limitHint : INVALID_FIELD_MESSAGE}
          actions={[
            {
              label: 'Add register',
              icon: 'plus',
              variant: 'outlined',
              disabled: isFull,
              onPress: addRegister,
            },
            {
              ...SAVE_BUTTON,
              disabled: !isValid,
              onPress: hasNewerVersion ? () => setIsConfirmingReplace(true) : requestSave,
            },
          ]}
        />
      )}
      {isConfirmingReplace && (
        <ConfirmDialog
          title="Replace the newer version?"
          message="This profile was changed on another screen after you opened it here. Saving undoes those changes."
          confirmLabel="Replace"
          onConfirm={requestSave}
          onDismiss={() => setIsConfirmingReplace(false)}
        />
      )}
      <DiscardGuard
        hasChanges={isPrefilled || !isEqual(draft, initialProfile)}
        isSavedRef={isSavedRef}
      />
    </Screen>
  );
}
