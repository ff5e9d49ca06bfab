import { useCallback, useEffect, useReducer, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useStore } from '../../hooks/useStore';
import { useSubscribeWhileVisible } from '../../hooks/useSubscribeWhileVisible';
import { hasAlarmLimits } from '../../models/monitor/alarm';
import { countOutcomes, OUTCOME_NAMES } from '../../models/report/report';
import type { Profile } from '../../models/schema/profile';
import { captureReport } from '../../services/report/captureReport';
import { Banner } from '../common/Banner';
import { StatTiles } from '../common/StatTiles';
import { Section } from '../form/Section';

/** The results that a report would have now. It updates after each cycle. */
export function ReportSummary({ profile }: { profile: Profile }): ReactElement {
  const services = useServices();
  const { poller, readingFeed } = services;
  const disabledReason = useSendDisabledReason();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const subscribe = useSubscribeWhileVisible(
    useCallback(
      (listener) => {
        const subscriptions = [
          readingFeed.on('cycle', listener),
          readingFeed.on('expiry', listener),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
      [readingFeed],
    ),
  );
  useEffect(() => subscribe(forceRender), [subscribe]);
  // captureReport reads the feed, so a change of its state must also render.
  useStore(readingFeed);
  const { pass, fail, unchecked } = countOutcomes(captureReport(services, profile).checks);
  return (
    <Section icon="clipboard-check-outline" title={profile.name}>
      <StatTiles
        stats={[
          { label: OUTCOME_NAMES.pass, value: pass, color: pass > 0 ? 'success' : undefined },
          { label: OUTCOME_NAMES.fail, value: fail, color: fail > 0 ? 'error' : undefined },
          { label: OUTCOME_NAMES.unchecked, value: unchecked },
        ]}
      />
      {readingFeed.getActiveId() !== profile.id && (
        <Banner
          severity="warning"
          title="Polling is stopped"
          message={`Only a live reading can pass. ${disabledReason ?? 'Starting again resets the writes and link statistics'}.`}
          actions={[
            {
              label: 'Start polling',
              disabled: disabledReason !== null,
              onPress: () => services.recordingGuard.confirmEnd(() => poller.start(profile.id)),
            },
          ]}
        />
      )}
      {!profile.registers.some(hasAlarmLimits) && (
        <Banner
          severity="info"
          message="A register needs alarm limits to pass. To set them, tap its card on Monitor."
        />
      )}
    </Section>
  );
}
