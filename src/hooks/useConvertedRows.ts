import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { ImportedRow, RowConverter } from '../import/importSource';

/** Converting this many rows takes about 0.1 s without a JIT. */
const BATCH_ROW_COUNT = 500;

interface Conversion {
  /** It holds only the first batch until every row is converted. */
  rows: ImportedRow[];
  /** The rows of the latest finished conversion, which is an earlier converter's while this one runs. */
  finishedRows: ImportedRow[];
  convertedCount: number;
}

function convertBatch({ rowCount, convertRow }: RowConverter, startIndex: number): ImportedRow[] {
  const length = Math.min(BATCH_ROW_COUNT, rowCount - startIndex);
  return Array.from({ length }, (_, index) => convertRow(startIndex + index));
}

/** Converts the first batch at once and the rest on timers, so that a large file never blocks a tap. */
export function useConvertedRows(converter: RowConverter): Conversion {
  const { clock } = useServices();
  const firstRows = useMemo(() => convertBatch(converter, 0), [converter]);
  const [progress, setProgress] = useState({ converter, rows: firstRows });
  const [finishedRows, setFinishedRows] = useState<ImportedRow[]>([]);
  const rows = progress.converter === converter ? progress.rows : firstRows;
  const isComplete = rows.length === converter.rowCount;

  useEffect(() => {
    if (!isComplete) {
      return clock.setTimer(() => {
        const extendedRows = rows.concat(convertBatch(converter, rows.length));
        setProgress({ converter, rows: extendedRows });
        if (extendedRows.length === converter.rowCount) {
          setFinishedRows(extendedRows);
        }
      }, 0);
    }
  }, [clock, converter, rows, isComplete]);

  return {
    rows: isComplete ? rows : firstRows,
    finishedRows: isComplete ? rows : finishedRows,
    convertedCount: rows.length,
  };
}
