import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { FieldError } from './FieldError';
import { rowStyles } from './RowGroup';

export interface FormRowProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** Shown under the hint. */
  footer?: ReactNode;
}

/** A label with its control on the right. The control moves under the label when both do not fit. */
export function FormRow({
  label,
  hint,
  error,
  footer,
  children,
}: PropsWithChildren<FormRowProps>): ReactElement {
  return (
    <View style={[rowStyles.divided, styles.row]}>
      <View style={styles.line}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.control}>{children}</View>
      </View>
      {error || hint ? (
        <View style={styles.notes}>
          <FieldError error={error} />
          {hint ? (
            <AppText variant="detail" color="textSecondary">
              {hint}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: layout.rowPadding, paddingVertical: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    minHeight: layout.touchTarget,
  },
  label: { flexGrow: 1, maxWidth: '100%', paddingVertical: 6 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
  notes: { gap: 2, paddingTop: 2, paddingBottom: 6 },
});
