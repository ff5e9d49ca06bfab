import { unzipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';

import { findFileSizeError } from '../../models/text/fileSize';
import type { ParseResult } from '../../models/text/parseResult';
import { removeRoundingError } from '../cells/numberCell';
import type { ImportSource } from '../importSource';
import { parseTable, type MergedCell, type Table } from '../layout/parseTable';
import { createTextRow } from '../layout/splitRows';
import { MAX_UNPACKED_WORKBOOK_SIZE_MB } from '../limits';
import { createSheetQuestion } from '../questions/fileQuestions';
import { createTableSource } from './tableSource';

type CellPosition = [row: number, column: number];
/** The project's patch adds the first and last cell of each merged range, counted from 1. */
type PatchedSheetData = Sheet['data'] & { mergedRanges: [CellPosition, CellPosition][] };

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const INVALID_WORKBOOK_ERROR =
  'This file is not an Excel workbook, or it is damaged. Open it in a spreadsheet program and save it as CSV or .xlsx.';

/** An .xlsx workbook is a ZIP archive. */
export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Adds the stated sizes of the entries that the reader unpacks. fflate never inflates past a stated size. */
function getUnpackedByteCount(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      byteCount += /\.(xml|rels)$/.test(name) ? originalSize : 0;
      return false;
    },
  });
  return byteCount;
}

function formatCell(value: unknown): string {
  if (typeof value === 'number') {
    return String(removeRoundingError(value));
  }
  return String((value instanceof Date ? value.toJSON() : value) ?? '');
}

function listMergedCells(data: PatchedSheetData): MergedCell[] {
  return data.mergedRanges
    .map(([[line, column], [lastLine]]) => ({
      line,
      lastLine,
      columnIndex: column - 1,
      text: formatCell(data[line - 1]?.[column - 1]).trim(),
    }))
    .filter(({ line, lastLine, text }) => lastLine > line && text !== '');
}

function parseSheet({ sheet, data }: Sheet, fileName: string): ParseResult<Table> {
  const textRows = data.flatMap(
    (values, index) => createTextRow(values.map(formatCell), index + 1) ?? [],
  );
  const mergedCells = listMergedCells(data as PatchedSheetData);
  return parseTable({ textRows, mergedCells, fileName, sheetName: sheet, delimiter: null });
}

/** False for a cover or a revision history, whose numbers also parse as addresses. */
function isRegisterList({ detectedColumns: { address, dataType, unit }, samples }: Table): boolean {
  return (
    dataType !== undefined ||
    unit !== undefined ||
    (typeof address === 'number' && samples[address].headerMatch !== null)
  );
}

function createWorkbookSource(sheets: Sheet[], fileName: string): ParseResult<ImportSource> {
  const results = sheets
    // A sheet that is a chart has no data, although the library's types promise it.
    .filter(({ data }) => data)
    .map((sheet) => ({ ...sheet, ...parseSheet(sheet, fileName) }));
  const tables = results.flatMap(({ value }) => value ?? []);
  if (tables.length === 0) {
    const [largestSheet] = results.sort((first, second) => second.data.length - first.data.length);
    return { error: largestSheet?.error ?? INVALID_WORKBOOK_ERROR };
  }
  const candidates = tables.length === 1 ? tables : tables.filter(isRegisterList);
  const detectedSheet = candidates.length === 1 ? candidates[0].sheetName : undefined;
  return {
    value: createTableSource(fileName, ({ sheet = detectedSheet }) => ({
      table: tables.find(({ sheetName }) => sheetName === sheet),
      question: createSheetQuestion(tables, sheet),
    })),
  };
}

async function readSheets(bytes: Uint8Array, signal?: AbortSignal): Promise<ParseResult<Sheet[]>> {
  // The project's patch adds signal, which stops the parser after its current chunk.
  const options = { trim: false, signal };
  try {
    return findFileSizeError(getUnpackedByteCount(bytes), MAX_UNPACKED_WORKBOOK_SIZE_MB)
      ? {
          error: `Unpacked, this workbook is larger than the limit of ${MAX_UNPACKED_WORKBOOK_SIZE_MB} MB. Save the sheet with the registers as CSV.`,
        }
      : { value: await readXlsxFile(bytes, options) };
  } catch {
    return { error: INVALID_WORKBOOK_ERROR };
  }
}

export async function parseWorkbook(
  bytes: Uint8Array,
  fileName: string,
  signal?: AbortSignal,
): Promise<ParseResult<ImportSource>> {
  const { value: sheets, error } = await readSheets(bytes, signal);
  return error === undefined ? createWorkbookSource(sheets, fileName) : { error };
}
