import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useConnection } from '../../hooks/useConnection';
import { useScreenTask } from '../../hooks/useScreenTask';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useStore } from '../../hooks/useStore';
import { describeMismatch, describeTaskFailure } from '../../models/commissioning/taskFailure';
import { hasBusConfig } from '../../models/connection/connectionState';
import type { Profile } from '../../models/schema/profile';
import type { Snapshot } from '../../models/schema/snapshot';
import { describeAddress } from '../../models/text/address';
import { Banner } from '../common/Banner';
import { STOP_BUTTON } from '../common/buttonPresets';
import { CardList } from '../common/CardList';
import { DockedActions } from '../common/DockedActions';
import { ProgressRow } from '../common/ProgressRow';
import { ScrollContent } from '../common/ScrollContent';
import { ComparisonView } from './ComparisonView';
import { OtherSlaveDialog } from './OtherSlaveDialog';
import { ResultRow } from './ResultRow';
import { WriteSeriesView } from './WriteSeriesView';

interface Props {
  profile: Profile;
  snapshot: Snapshot;
}

/** Shows each state of the SnapshotLoader. Back during the writes stops them, and shows their result. */
export function SnapshotLoadView({ profile, snapshot }: Props): ReactElement | null {
  const { snapshotLoader, savedData } = useServices();
  const { addressNotation } = useSettings();
  const disabledReason = useSendDisabledReason();
  const state = useScreenTask(snapshotLoader);
  const linkChanges = useStore(savedData.linkChanges);
  const connection = useConnection();
  const [isChoosingSlave, setIsChoosingSlave] = useState(false);
  const stopLoader = (): void => void snapshotLoader.stop();
  usePreventRemove(state.status === 'writing', stopLoader);
  if (state.status === 'idle') {
    return null;
  }

  function compareDevice(slaveId: number): void {
    setIsChoosingSlave(false);
    void snapshotLoader.compareDevice(profile, snapshot, slaveId);
  }

  const series = 'writeStatuses' in state ? state : null;
  const linkChange = linkChanges.find(({ id }) => id === series?.linkChangeId);
  const foundLink = linkChange?.foundLink;
  const adapterHint =
    foundLink && !hasBusConfig(connection, foundLink) ? 'Update the adapter first' : null;
  const disabled = disabledReason !== null;
  const compareAction = {
    label: 'Compare again',
    disabled: disabled || adapterHint !== null,
    onPress: () => compareDevice(foundLink?.slaveId ?? state.slaveId),
  };
  const otherSlaveAction = {
    label: 'Another slave',
    disabled,
    onPress: () => setIsChoosingSlave(true),
  };
  const isRunning = state.status === 'comparing' || state.status === 'writing';
  return (
    <>
      {state.status === 'comparing' && (
        <ScrollContent>
          <ProgressRow
            title={`Reading slave ${state.slaveId}`}
            detail="Nothing is written yet"
            progress={state.progress}
          />
        </ScrollContent>
      )}
      {state.status === 'failed' && (
        <CardList
          data={state.failure.cause === 'mismatch' ? state.failure.mismatches : []}
          header={
            <Banner
              severity="error"
              title="Not compared"
              message={describeTaskFailure(state.failure, addressNotation)}
              actions={[otherSlaveAction]}
            />
          }
          renderCard={(mismatch) => (
            <ResultRow
              icon="not-equal-variant"
              color="error"
              title={mismatch.saved.label || describeAddress(mismatch.saved, addressNotation)}
              detail={describeMismatch(mismatch, addressNotation)}
            />
          )}
        />
      )}
      {series && <WriteSeriesView profile={profile} series={series} linkChange={linkChange} />}
      {state.status === 'compared' ? (
        <ComparisonView
          snapshot={snapshot}
          comparison={state.comparison}
          compareAction={compareAction}
          otherSlaveAction={otherSlaveAction}
        />
      ) : (
        <DockedActions
          hint={disabledReason ?? adapterHint}
          actions={[isRunning ? { ...STOP_BUTTON, onPress: stopLoader } : compareAction]}
        />
      )}
      {isChoosingSlave && (
        <OtherSlaveDialog
          initialSlaveId={state.slaveId}
          onCompare={compareDevice}
          onDismiss={() => setIsChoosingSlave(false)}
        />
      )}
    </>
  );
}
