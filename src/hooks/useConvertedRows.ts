import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { ImportedRow, RowConverter } from '../import/importSource';

/** About 0.1 s of work without a JIT. */
const BATCH_ROW_COUNT = 500;

interface Conversion {
  converter: RowConverter;
  /** From convertedCount on, they are still those of the previous converter. */
  rows: ImportedRow[];
  convertedCount: number;
}

function convertNextBatch(conversion: Conversion, rowCount: number): Conversion {
  const { converter } = conversion;
  const rows = conversion.rows.slice();
  const convertedCount = Math.min(conversion.convertedCount + BATCH_ROW_COUNT, rowCount);
  for (let index = conversion.convertedCount; index < convertedCount; index++) {
    rows[index] = converter.convertRow(index);
  }
  return { converter, rows, convertedCount };
}

/** Converts the first batch at once and the rest on timers, so that a large file never blocks a tap. */
export function useConvertedRows(converter: RowConverter, rowCount: number): Conversion {
  const { clock } = useServices();
  const [conversion, setConversion] = useState(() =>
    convertNextBatch({ converter, rows: [], convertedCount: 0 }, rowCount),
  );
  if (conversion.converter !== converter) {
    setConversion(convertNextBatch({ ...conversion, converter, convertedCount: 0 }, rowCount));
  }

  useEffect(() => {
    if (conversion.convertedCount < rowCount) {
      return clock.setTimer(() => setConversion(convertNextBatch(conversion, rowCount)), 0);
    }
  }, [clock, conversion, rowCount]);

  return conversion;
}
