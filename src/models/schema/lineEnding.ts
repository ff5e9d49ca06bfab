import { z } from 'zod';

export const lineEndingSchema = z.enum(['none', 'cr', 'lf', 'crlf']);
export type LineEnding = z.infer<typeof lineEndingSchema>;

export const LINE_ENDING_TEXT: Record<LineEnding, string> = {
  none: '',
  cr: '\r',
  lf: '\n',
  crlf: '\r\n',
};
