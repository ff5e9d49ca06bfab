import { useEffect, useRef, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import type { OtherMasterEvidence } from '../../services/otherMaster/OtherMasterDetector';
import { waitForState } from '../../services/Store';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';

const TEXTS: Record<OtherMasterEvidence, { title: string; message: string }> = {
  requests: {
    title: 'Another master is on this bus',
    message:
      'A PLC or logger has sent requests, so the app is waiting. Sending can destroy them, writes included.',
  },
  unexplainedBytes: {
    title: 'Someone else is talking',
    message:
      'Bytes arrived that the app did not ask for, so it is waiting. They may be from a master at other serial settings, or heavy noise.',
  },
};

/** Asks, for every tool, whether to send beside another master. It is visible while the queue defers a request. */
export function OtherMasterDialog({
  onOpenListen,
}: {
  onOpenListen: () => void;
}): ReactElement | null {
  const { requestQueue, sniffer, recordingGuard, doubleTapFilter } = useServices();
  const guard = requestQueue.otherMasterGuard;
  const evidence = useStore(guard);
  const isAnswered = useRef(false);

  // Send anyway can appear over a Stop, and a withdrawn Don’t send can uncover a Start.
  useEffect(() => {
    if (evidence === null) {
      return;
    }
    isAnswered.current = false;
    doubleTapFilter.recordScreenChange();
    return () => {
      if (!isAnswered.current) {
        doubleTapFilter.recordScreenChange();
      }
    };
  }, [doubleTapFilter, evidence]);

  function grantConsent(): void {
    isAnswered.current = true;
    guard.grantConsent();
  }

  function stopSenders(): void {
    isAnswered.current = true;
    guard.stopSenders();
  }

  async function openListen(): Promise<void> {
    stopSenders();
    onOpenListen();
    await waitForState(requestQueue.lockPurpose, (purpose) => purpose !== 'scan');
    await sniffer.start();
  }

  return (
    evidence && (
      <AppDialog
        title={TEXTS[evidence].title}
        dismissLabel="Don’t send"
        onDismiss={() => recordingGuard.confirmEnd(stopSenders)}
      >
        <AppText color="textSecondary">{TEXTS[evidence].message}</AppText>
        <RowGroup>
          <LinkRow
            icon="ear-hearing"
            title="Listen instead"
            details={['Shows its devices and sends nothing']}
            onPress={() => recordingGuard.confirmEnd(() => void openListen())}
          />
          <LinkRow
            icon="alert-outline"
            title="Send anyway"
            details={['May disturb a running system']}
            onPress={grantConsent}
          />
        </RowGroup>
      </AppDialog>
    )
  );
}
