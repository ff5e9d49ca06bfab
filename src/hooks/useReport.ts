import { useCallback, useEffect, useReducer, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Report } from '../models/report/report';
import type { ReportScope } from '../models/report/reportScope';
import type { Profile } from '../models/schema/profile';
import type { Services } from '../services/createServices';
import { keepAwakeWhile } from '../services/keepAwakeWhile';
import { captureReport } from '../services/report/captureReport';
import { ReportReader } from '../services/report/ReportReader';
import { useSendDisabledReason } from './useSendDisabledReason';
import { useSnapshot } from './useStore';
import { useSubscribeWhileVisible } from './useSubscribeWhileVisible';

export interface ReportPreview {
  /** The results as they are now. */
  report: Report;
  reader: ReportReader;
  isReading: boolean;
  /** Why the device cannot be read for the report, in the user's words, or null. */
  readDisabledReason: string | null;
}

/** Reading a large profile can outlast the screen timeout, which would interrupt it. */
function createReader(services: Services): ReportReader {
  const reader = new ReportReader(services);
  keepAwakeWhile(services.platform.display, reader, ({ progress }) => progress !== null);
  return reader;
}

/** Updates after each cycle and each read. It transmits nothing itself, and unmounting stops a read. */
export function useReport(profile: Profile, scope: ReportScope): ReportPreview {
  const services = useServices();
  const { readingFeed, savedData } = services;
  const [reader] = useState(() => createReader(services));
  const isReading = useSnapshot(reader.subscribe, () => reader.getState().progress !== null);
  const lastRead = useSnapshot(reader.subscribe, () => reader.getState().lastRead);
  const sendDisabledReason = useSendDisabledReason();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const subscribe = useSubscribeWhileVisible(
    useCallback(
      (listener) => {
        const subscriptions = [
          readingFeed.on('cycle', listener),
          readingFeed.on('expiry', listener),
          readingFeed.subscribe(listener),
          savedData.writeHistories.subscribe(listener),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
      [readingFeed, savedData],
    ),
  );
  useEffect(() => subscribe(forceRender), [subscribe]);
  useEffect(() => () => reader.stop(), [reader]);

  const report = captureReport(services, profile, scope, lastRead);
  // After listening has stopped, the bus is free to send on, but the other master is still there.
  const readDisabledReason = report.isListening ? 'Listening only' : sendDisabledReason;
  return { report, reader, isReading, readDisabledReason };
}
