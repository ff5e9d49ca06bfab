const LEADING_TEXT_LENGTH = 16_384;
/** The start of "sensor:" and "  - address: 100". */
const YAML_KEY_PATTERN = /^\s*(- )?[a-z_][\w-]*:( |$)/i;
/** A key whose value is the block below it. A typed list such as "Voltage: 100" has none. */
const YAML_BLOCK_PATTERN = /:[ \r]*\n[ -]/;
/** A line that is neither empty nor a comment such as "# Sensors". */
const YAML_CONTENT_PATTERN = /^\s*[^\s#]/;
/** The start of a list's item, such as "- name: Flow". */
const YAML_ITEM_PATTERN = /^ *- /m;

interface UnsupportedFormat {
  /** Continues "This is ...", in the user's words. */
  description: string;
  extensions: string[];
  matchesContent: (leadingText: string) => boolean;
}

function isYaml(text: string): boolean {
  const lines = text.split(/\r?\n/).filter((line) => YAML_CONTENT_PATTERN.test(line));
  const keyCount = lines.filter((line) => YAML_KEY_PATTERN.test(line)).length;
  return (
    keyCount > lines.length / 2 && (YAML_BLOCK_PATTERN.test(text) || YAML_ITEM_PATTERN.test(text))
  );
}

const COPY_ADVICE = 'Copy its register table into a spreadsheet, and import that.';

const UNSUPPORTED_FORMATS: UnsupportedFormat[] = [
  {
    description: `a PDF file. ${COPY_ADVICE}`,
    extensions: [],
    matchesContent: (text) => text.startsWith('%PDF'),
  },
  {
    description: `an HTML page. ${COPY_ADVICE}`,
    extensions: ['.html', '.htm'],
    matchesContent: (text) =>
      /^\s*(?=<)[^]*<(!doctype html|html|table|div)\b|<\/td>\s*<\/tr>/i.test(text),
  },
  {
    description: 'an XML file. Import needs a table with one register in each row.',
    extensions: ['.xml'],
    matchesContent: (text) => /^\s*<[?!a-z][^]*(<\/|\/>)/i.test(text),
  },
  {
    description:
      'a YAML file, such as an ESPHome configuration. Import needs a table with one register in each row.',
    extensions: ['.yaml', '.yml'],
    matchesContent: isYaml,
  },
  {
    description:
      'not a text file. If it is a spreadsheet, save it as CSV, or as .xlsx without a password.',
    extensions: [],
    matchesContent: (text) => text.includes('\0'),
  },
];

/** Returns the error for a file in a format that would give meaningless rows, or null. */
export function findFormatError(text: string, fileName: string): string | null {
  const leadingText = text.slice(0, LEADING_TEXT_LENGTH);
  const format = UNSUPPORTED_FORMATS.find(
    ({ extensions, matchesContent }) =>
      extensions.some((extension) => fileName.toLowerCase().endsWith(extension)) ||
      matchesContent(leadingText),
  );
  return format ? `This is ${format.description}` : null;
}
