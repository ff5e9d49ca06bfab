import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MAIN_NAMESPACE = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

function formatCell(value, reference) {
  return typeof value === 'number'
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function formatSheet(rows, mergedRanges) {
  const rowElements = rows.map((values, rowIndex) => {
    const cells = values.map((value, index) =>
      formatCell(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  const merges = mergedRanges.map((range) => `<mergeCell ref="${range}"/>`).join('');
  return `<worksheet ${MAIN_NAMESPACE}><sheetData>${rowElements.join('')}</sheetData>${merges && `<mergeCells>${merges}</mergeCells>`}</worksheet>`;
}

function formatRelationships(type, targets) {
  const elements = targets.map(
    (target, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

/** Returns an .xlsx file with up to 26 columns a sheet. Text must not need XML escapes. */
export function createWorkbook(
  rowsBySheet: Record<string, (string | number)[][]>,
  mergedRanges: string[] = [],
) {
  const sheets = Object.entries(rowsBySheet);
  const paths = sheets.map((_, index) => `worksheets/sheet${index + 1}.xml`);
  const sheetElements = sheets.map(
    ([name], index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const overrides = paths.map(
    (path) => `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE}.worksheet+xml"/>`,
  );
  const files = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE}.sheet.main+xml"/>${overrides.join('')}</Types>`,
    '_rels/.rels': formatRelationships('officeDocument', ['xl/workbook.xml']),
    'xl/workbook.xml': `<workbook ${MAIN_NAMESPACE} xmlns:r="${RELATIONSHIPS}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': formatRelationships('worksheet', paths),
    ...Object.fromEntries(
      sheets.map(([, rows], index) => [`xl/${paths[index]}`, formatSheet(rows, mergedRanges)]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])),
  );
}
