import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';

import type { ListAnchor, ListHandle } from '../components/terminal/AnchoredList';
import { useServices } from '../context/ServicesContext';
import { useSettingsDispatch } from '../context/SettingsContext';
import { joinEntries } from '../models/terminal/joinEntries';
import type { LogEntry } from '../models/terminal/logEntry';
import type { LogFilter } from '../models/terminal/logFilter';
import type { LogDisplay } from '../models/terminal/logText';
import { useAutoscroll, type Autoscroll } from './useAutoscroll';

export interface LogView {
  listRef: RefObject<ListHandle | null>;
  autoscroll: Autoscroll<LogEntry>;
  anchor: ListAnchor | null;
  /** null while the filter bar is closed. */
  filter: LogFilter | null;
  changeFilter: (filter: LogFilter | null) => void;
  changeDisplay: (changes: Partial<LogDisplay>) => void;
  /** Closes the filter and shows entry among its neighbours. */
  revealEntry: (entry: LogEntry) => void;
  clearLog: () => void;
  /** Returns the log, with the frozen lines that it has dropped since. */
  getAllEntries: () => readonly LogEntry[];
}

/** Which lines the Terminal shows. Every change to a frozen log keeps the line that is being read. */
export function useLogView(): LogView {
  const { trafficLog } = useServices();
  const dispatch = useSettingsDispatch();
  const listRef = useRef<ListHandle>(null);
  const autoscroll = useAutoscroll(trafficLog.getState);
  const [filter, setFilter] = useState<LogFilter | null>(null);
  const [anchor, setAnchor] = useState<ListAnchor | null>(null);
  if (autoscroll.state === 'live' && anchor !== null) {
    setAnchor(null);
  }

  function anchorVisibleLine(): void {
    if (autoscroll.state !== 'live') {
      setAnchor(listRef.current?.getAnchor() ?? anchor);
      autoscroll.setState('paused');
    }
  }

  // Another width changes every row's height, so the scroll offset would select other lines.
  const { width } = useWindowDimensions();
  const handleResize = useEffectEvent((nextWidth: number) => {
    if (nextWidth !== width) {
      anchorVisibleLine();
    }
  });
  useEffect(() => {
    const subscription = Dimensions.addEventListener('change', ({ window }) =>
      handleResize(window.width),
    );
    return () => subscription.remove();
  }, []);

  return {
    listRef,
    autoscroll,
    anchor,
    filter,
    changeFilter(nextFilter) {
      anchorVisibleLine();
      setFilter(nextFilter);
    },
    changeDisplay(changes) {
      anchorVisibleLine();
      dispatch({ type: 'update', changes });
    },
    revealEntry({ id }) {
      autoscroll.setState('paused');
      setAnchor({ id, isSelected: true });
      setFilter(null);
    },
    clearLog() {
      trafficLog.clear();
      autoscroll.setState('live');
    },
    getAllEntries: () => joinEntries(autoscroll.frozenItems ?? [], trafficLog.getEntries()),
  };
}
