import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { RowConverter } from '../import/importSource';
import type { Question } from '../import/questions/question';
import { listTrialRegisters, selectTrialRows } from '../import/questions/trialRegisters';
import { readTrialValues, type TrialValue } from '../services/import/readTrialValues';
import type { ImportPreview } from './useImportPreview';

interface AnswerTrial {
  /** The values read so far, indexed by answer. It is empty once another choice or the connection has changed. */
  values: TrialValue[][];
  isRunning: boolean;
  startTrial: () => void;
}

/** Reads a few rows under each answer to question. Unmounting, or an interruption of the bus, stops the reads. */
export function useAnswerTrial(preview: ImportPreview, question: Question): AnswerTrial {
  const { converter, profile } = preview;
  const services = useServices();
  const [values, setValues] = useState<TrialValue[][]>([]);
  const [trialConverter, setTrialConverter] = useState<RowConverter | null>(null);
  const [controller, setController] = useState<AbortController | null>(null);
  useEffect(() => () => controller?.abort(), [controller]);
  useEffect(
    () =>
      services.requestQueue.on('interrupted', (reason) => {
        controller?.abort();
        if (reason !== 'background') {
          setTrialConverter(null);
        }
      }),
    [services, controller],
  );

  async function runTrial(): Promise<void> {
    const newController = new AbortController();
    setController(newController);
    setTrialConverter(converter);
    setValues([]);
    const rowIndices = selectTrialRows(preview, question);
    for (const answer of question.answers) {
      const registerSets = listTrialRegisters(preview, rowIndices, answer);
      const newValues = await readTrialValues(
        services,
        profile,
        registerSets,
        newController.signal,
      );
      setValues((current) => [...current, newValues]);
    }
    setController(null);
  }

  return {
    values: trialConverter === converter ? values : [],
    isRunning: controller !== null,
    startTrial: () => void runTrial(),
  };
}
