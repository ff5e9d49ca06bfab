import { OPERATIONS } from './operations';

/** Longer than any wait that an operation may finish after its end. */
export const SETTLE_DURATION_MS = 20_000;

function countListeners({ connection, lifecycle, readingFeed, requestQueue, savedData }) {
  const emitters = [connection, connection.store, lifecycle, readingFeed, requestQueue];
  return [...emitters, savedData.profiles].flatMap(({ events }) =>
    Object.values(events.events).flat(),
  ).length;
}

/** Returns the resources that an operation acquires, and must release however it ends. */
export async function getHeldResources(context) {
  const recordings = await context.recordingStorage.listRecordings();
  const activeOperations = OPERATIONS.filter(({ isActive }) => isActive?.(context));
  return {
    activeOperations: activeOperations.map(({ name }) => name),
    lockPurpose: context.requestQueue.lockPurpose.getState(),
    timerCount: context.clock.getPendingTimerCount(),
    listenerCount: countListeners(context),
    isKeptAwake: context.display.isKeptAwake(),
    serviceNotification: context.foregroundService.notification,
    openFileCount: recordings.filter(({ isOpen }) => isOpen).length,
    consentPrompt: context.requestQueue.otherMasterGuard.getState(),
    hasLiveValue: context.readingFeed.readings.getEntry('measurement').isLive,
    alarmIds: context.alarmTracker.alarmIds.getState(),
  };
}

/** Returns the expected result of getHeldResources. Call it before the first operation starts. */
export function getIdleResources(context) {
  return {
    activeOperations: [],
    lockPurpose: null,
    timerCount: 0,
    listenerCount: countListeners(context),
    isKeptAwake: false,
    serviceNotification: null,
    openFileCount: 0,
    consentPrompt: null,
    hasLiveValue: false,
    alarmIds: [],
  };
}
