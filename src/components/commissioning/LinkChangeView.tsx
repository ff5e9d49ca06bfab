import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useBootloaderGuard } from '../../hooks/useBootloaderGuard';
import { usePortSettings } from '../../hooks/usePortSettings';
import { useScreenTask } from '../../hooks/useScreenTask';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useStore } from '../../hooks/useStore';
import { getLinkConfig } from '../../models/commissioning/deviceLink';
import {
  createLinkDraft,
  createNextDraft,
  type LinkDraft,
} from '../../models/commissioning/linkDraft';
import type { LinkValue } from '../../models/commissioning/linkValues';
import { describeTaskFailure } from '../../models/commissioning/taskFailure';
import { hasBusConfig } from '../../models/connection/connectionState';
import type { LinkChange } from '../../models/schema/linkChange';
import type { Profile } from '../../models/schema/profile';
import type { AppButtonProps } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { STOP_BUTTON } from '../common/buttonPresets';
import { CardList } from '../common/CardList';
import { CountedHeading } from '../common/CountedHeading';
import { DockedActions } from '../common/DockedActions';
import { EmptyState } from '../common/EmptyState';
import { LinkChangeCard } from './LinkChangeCard';
import { LinkDialog } from './LinkDialog';
import { LinkProgress } from './LinkProgress';
import { LinkResultBanner } from './LinkResultBanner';

/** The latest result above the list of configured devices, which spans all profiles. */
export function LinkChangeView({ profile }: { profile: Profile }): ReactElement {
  const { linkChanger, savedData, connection, recordingGuard } = useServices();
  const { addressNotation } = useSettings();
  const { changeConfig } = usePortSettings();
  const { confirmChange, confirmDialog } = useBootloaderGuard();
  const disabledReason = useSendDisabledReason();
  const { status, runningChangeId, outcome } = useScreenTask(linkChanger);
  const changes = useStore(savedData.linkChanges);
  const ownChanges = changes.filter(({ profileId }) => profileId === profile.id);
  const latestChange = ownChanges.at(-1);
  const [openDraft, setOpenDraft] = useState(() =>
    latestChange ? null : createLinkDraft(profile),
  );
  const [submittedDraft, setSubmittedDraft] = useState<LinkDraft | null>(null);
  const isRunning = status === 'running';
  const disabled = disabledReason !== null;
  usePreventRemove(isRunning, () => void linkChanger.stop());

  function submitDraft(draft: LinkDraft, values: LinkValue[]): void {
    recordingGuard.confirmEnd(() => {
      setOpenDraft(null);
      setSubmittedDraft(draft);
      void linkChanger.changeLink(profile, { ...draft, values });
    });
  }

  function recheckChange(change: LinkChange): void {
    confirmChange([change.oldLink, change.newLink], () =>
      recordingGuard.confirmEnd(() => void linkChanger.recheckChange(profile, change)),
    );
  }

  async function openNextDevice(previous: LinkChange): Promise<void> {
    const state = connection.getState();
    const keepsConfig =
      state.transport === 'ble' || previous.isOverBle || hasBusConfig(state, previous.oldLink);
    if (keepsConfig || (await changeConfig(getLinkConfig(previous.oldLink)))) {
      setOpenDraft(createNextDraft(profile, previous, changes));
    }
  }

  function renderStatus(): ReactElement | undefined {
    if (isRunning) {
      return <LinkProgress />;
    }
    if (submittedDraft && outcome?.failure && outcome.changeId === null) {
      return (
        <Banner
          severity="error"
          title="Nothing was written"
          message={describeTaskFailure(outcome.failure, addressNotation)}
          actions={[{ label: 'Try again', disabled, onPress: () => setOpenDraft(submittedDraft) }]}
        />
      );
    }
    const change = ownChanges.find(({ id }) => id === outcome?.changeId) ?? latestChange;
    return change && <LinkResultBanner profile={profile} change={change} />;
  }

  function listActions(): AppButtonProps[] {
    const changeAction = {
      label: 'Change a device',
      disabled,
      onPress: () => setOpenDraft(createLinkDraft(profile)),
    };
    if (isRunning) {
      return [{ ...STOP_BUTTON, onPress: () => void linkChanger.stop() }];
    }
    return latestChange
      ? [
          { ...changeAction, label: 'New values', variant: 'outlined' },
          {
            label: 'Next device',
            disabled,
            onPress: () =>
              confirmChange([latestChange.oldLink], () =>
                recordingGuard.confirmEnd(() => void openNextDevice(latestChange)),
              ),
          },
        ]
      : [changeAction];
  }

  const statusElement = renderStatus();
  return (
    <>
      {statusElement || changes.length > 0 ? (
        <CardList
          data={[...changes].reverse()}
          keyExtractor={({ id }) => id}
          header={
            <>
              {statusElement}
              {changes.length > 0 && (
                <CountedHeading title="Configured devices" count={changes.length} />
              )}
            </>
          }
          renderCard={(change) => (
            <LinkChangeCard
              change={change}
              isRunning={change.id === runningChangeId}
              onCheck={
                !isRunning && !disabled && change.profileId === profile.id
                  ? () => recheckChange(change)
                  : undefined
              }
            />
          )}
        />
      ) : (
        <EmptyState
          icon="swap-horizontal"
          title="No device changed yet"
          hint="Each device that you change is listed here with its serial number."
        />
      )}
      <DockedActions hint={disabledReason} actions={listActions()} />
      {confirmDialog}
      {openDraft && (
        <LinkDialog
          profile={profile}
          initialDraft={openDraft}
          onSubmit={submitDraft}
          onDismiss={() => setOpenDraft(null)}
        />
      )}
    </>
  );
}
