import { useState, type ReactNode } from 'react';

import { RegisterInspector } from '../components/builder/RegisterInspector';
import type { RecordedOutcome } from '../models/builder/requestOutcome';
import type { ValueBlock } from '../models/values/valueBlock';

/** What the inspector was opened with, because the outcome can change or go while it is open. */
export interface Inspection extends Pick<RecordedOutcome, 'profileSettings'> {
  initialBlock: ValueBlock;
}

interface InspectorControl {
  openInspector: (inspection: Inspection) => void;
  /** The caller renders it outside any pane that a rotation unmounts. */
  inspectorDialog: ReactNode;
}

export function useRegisterInspector(): InspectorControl {
  const [inspection, setInspection] = useState<Inspection | null>(null);
  return {
    openInspector: setInspection,
    inspectorDialog: inspection && (
      <RegisterInspector {...inspection} onDismiss={() => setInspection(null)} />
    ),
  };
}
