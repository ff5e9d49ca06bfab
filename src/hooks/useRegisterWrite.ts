import { useEffect, useRef, useState } from 'react';

import { useShowNotice } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import { describeWrite } from '../models/monitor/describeWrite';
import type { WriteResult } from '../models/monitor/registerWrite';
import type { Profile } from '../models/schema/profile';
import type { WriteTarget } from '../models/values/writeInput';

interface RegisterWriteControl {
  /** null until the write and its read-back have ended. */
  write: WriteResult | null;
  /** Only the first call sends anything. */
  sendWrite: (valueText: string) => Promise<void>;
}

/** Sends at most one write. Unmounting cancels it if it is still queued, and a notice then shows its result. */
export function useRegisterWrite(profile: Profile, register: WriteTarget): RegisterWriteControl {
  const { registerWriter } = useServices();
  const showNotice = useShowNotice();
  const controller = useRef<AbortController | null>(null);
  const [write, setWrite] = useState<WriteResult | null>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function sendWrite(valueText: string): Promise<void> {
    if (controller.current !== null) {
      return;
    }
    controller.current = new AbortController();
    const { signal } = controller.current;
    const finishedWrite = await registerWriter.writeRegister(profile, register, valueText, signal);
    if (signal.aborted) {
      const { title, message } = describeWrite(finishedWrite);
      showNotice(`${title}. ${message}`);
    } else {
      setWrite(finishedWrite);
    }
  }

  return { write, sendWrite };
}
