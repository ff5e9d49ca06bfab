import type { ReactElement } from 'react';

import { useProfiles } from '../../context/ProfilesContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useBootloaderGuard } from '../../hooks/useBootloaderGuard';
import { useConfirmSave } from '../../hooks/useConfirmSave';
import { useConnection } from '../../hooks/useConnection';
import { usePortSettings } from '../../hooks/usePortSettings';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useStore } from '../../hooks/useStore';
import {
  describeLinkResult,
  getLinkResultName,
} from '../../models/commissioning/describeLinkChange';
import { getLinkConfig } from '../../models/commissioning/deviceLink';
import { updateProfileLink } from '../../models/commissioning/linkChange';
import { describeTaskFailure } from '../../models/commissioning/taskFailure';
import { hasBusConfig } from '../../models/connection/connectionState';
import { updateAutomaticName } from '../../models/profiles/automaticName';
import type { LinkChange } from '../../models/schema/linkChange';
import type { Profile } from '../../models/schema/profile';
import type { ButtonAction } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { LinkProgress } from './LinkProgress';
import { LINK_RESULT_APPEARANCES } from './linkResultAppearances';

interface Props {
  profile: Profile;
  change: LinkChange;
}

/** The result of a change, with Check again and the offer to follow the device. */
export function LinkResultBanner({ profile, change }: Props): ReactElement {
  const { linkChanger, recordingGuard } = useServices();
  const { addressNotation } = useSettings();
  const connection = useConnection();
  const { changeConfig } = usePortSettings();
  const { confirmChange, confirmDialog } = useBootloaderGuard();
  const profiles = useProfiles();
  const saveProfile = useSaveProfile();
  const confirmSave = useConfirmSave();
  const canSend = useSendDisabledReason() === null;
  const { status, outcome } = useStore(linkChanger);
  if (status === 'running') {
    return <LinkProgress />;
  }

  const { result, foundLink } = change;
  const updatedProfile = updateProfileLink(profile, change);
  const updatesAdapter =
    canSend &&
    connection.transport === 'usb' &&
    !change.isOverBle &&
    foundLink !== null &&
    !hasBusConfig(connection, foundLink);
  const updatedParts = [updatedProfile && 'profile', updatesAdapter && 'adapter']
    .filter(Boolean)
    .join(' and ');

  async function applyFoundLink(): Promise<void> {
    if (updatesAdapter && !(await changeConfig(getLinkConfig(foundLink)))) {
      return;
    }
    if (updatedProfile) {
      saveProfile(updateAutomaticName(profile, updatedProfile, profiles));
    }
    confirmSave(`Updated the ${updatedParts}.`);
  }

  const actions: ButtonAction[] = [];
  if (updatedParts) {
    actions.push({
      label: `Update ${updatedParts}`,
      onPress: () =>
        confirmChange(updatesAdapter ? [foundLink] : [], () =>
          recordingGuard.confirmEnd(() => void applyFoundLink()),
        ),
    });
  }
  if (result !== 'changed') {
    actions.push({
      label: 'Check again',
      disabled: !canSend,
      onPress: () =>
        confirmChange([change.oldLink, change.newLink], () =>
          recordingGuard.confirmEnd(() => void linkChanger.recheckChange(profile, change)),
        ),
    });
  }
  const failure = outcome?.changeId === change.id ? outcome.failure : null;
  const causeText = failure ? `${describeTaskFailure(failure, addressNotation)}\n` : '';
  return (
    <>
      <Banner
        severity={LINK_RESULT_APPEARANCES[result].color}
        title={getLinkResultName(change)}
        message={causeText + describeLinkResult(change)}
        actions={actions}
      />
      {confirmDialog}
    </>
  );
}
