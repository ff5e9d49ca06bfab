import { memo, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { colors, type TextColor } from '../../constants/colors';
import { useShowNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { isText } from '../../models/terminal/byteString';
import {
  DIRECTION_LABELS,
  getEntrySummary,
  type LogDirection,
  type LogEntry,
} from '../../models/terminal/logEntry';
import {
  formatByteStringHex,
  formatEntryText,
  getTextSpans,
  type LogDisplay,
} from '../../models/terminal/logText';
import { formatTimestamp } from '../../models/text/timeText';
import { AppText } from '../common/AppText';
import { getAnsiColor } from './ansiColors';

const DIRECTION_COLORS: Record<LogDirection, TextColor> = {
  tx: 'textPrimary',
  rx: 'accent',
  info: 'textSecondary',
};

const LINE_ENDING_PATTERN = /[\r\n]+$/;

/** Without timestamps, a received line has no label, so that its text has the whole row. */
const SHORT_PREFIXES: Record<LogDirection, string> = { tx: '→ ', rx: '', info: 'INFO ' };

/** Returns the one or two forms of the bytes that are shown, the more readable first. */
function renderBytes(
  { bytes }: LogEntry,
  { displayMode: mode, showsLineEndings }: LogDisplay,
  hasSummary: boolean,
): ReactNode[] {
  if (mode === 'hex') {
    return [formatByteStringHex(bytes)];
  }
  const isTextLine = isText(bytes);
  const textBytes =
    isTextLine && !showsLineEndings ? bytes.replace(LINE_ENDING_PATTERN, '') : bytes;
  const spans = getTextSpans(textBytes, mode).map(({ text, ansiColor }, index) => {
    const color = getAnsiColor(ansiColor);
    return color ? (
      <Text key={index} style={{ color }}>
        {text}
      </Text>
    ) : (
      text
    );
  });
  if (mode === 'ascii') {
    return [spans];
  }
  const hex = formatByteStringHex(bytes);
  const forms = isTextLine ? [spans, hex] : [hex, spans];
  return hasSummary ? [forms[0]] : forms;
}

interface Props {
  entry: LogEntry;
  onPress?: (entry: LogEntry) => void;
}

export const LogRow = memo(function LogRow({ entry, onPress }: Props): ReactElement {
  const settings = useSettings();
  const { displayMode, addressNotation, showsTimestamps } = settings;
  const { clipboard } = useServices().platform;
  const showNotice = useShowNotice();
  // New traffic can give this row another entry before a press ends or becomes a long press.
  const pressedEntry = useRef<LogEntry | null>(null);

  async function copyLine(): Promise<void> {
    const line = pressedEntry.current ?? entry;
    await clipboard.copyText(
      `${formatTimestamp(line.ts)} ${formatEntryText(line, displayMode, addressNotation)}`,
    );
    showNotice('Line copied.');
  }

  const summary = getEntrySummary(entry, addressNotation);
  const isInfo = entry.dir === 'info';
  const [primary, secondary] = isInfo
    ? [summary]
    : renderBytes(entry, settings, summary !== undefined);
  const color = isInfo && entry.isWarning ? 'warning' : DIRECTION_COLORS[entry.dir];
  return (
    <Pressable
      accessibilityHint={onPress ? 'Shows the lines around it' : 'Long press to copy'}
      onPressIn={() => (pressedEntry.current = entry)}
      onPress={onPress && (() => onPress(pressedEntry.current ?? entry))}
      onLongPress={() => void copyLine()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <AppText variant="mono" color={color} style={styles.bytes}>
        {showsTimestamps && <Text style={styles.timestamp}>{formatTimestamp(entry.ts)}</Text>}
        {showsTimestamps ? ` ${DIRECTION_LABELS[entry.dir]} ` : SHORT_PREFIXES[entry.dir]}
        {primary}
      </AppText>
      {!isInfo && (summary ?? secondary) && (
        <AppText variant="detail" color={entry.isWarning ? 'warning' : 'textSecondary'}>
          {summary && <Text>{summary}</Text>}
          {summary && '  '}
          {secondary && (
            <AppText variant="mono" color="textSecondary" style={styles.bytes}>
              {secondary}
            </AppText>
          )}
        </AppText>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 8, paddingVertical: 2.5, minHeight: 20 },
  pressed: { backgroundColor: colors.surfaceVariant },
  // At this spacing a timestamp and an 8-byte request fit on one line of 320 dp.
  bytes: { letterSpacing: -0.6 },
  timestamp: { color: colors.textSecondary },
});
