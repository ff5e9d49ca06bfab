import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, type ButtonAction } from '../common/AppButton';

/** A text button whose label ends at the status bar's gutter. */
export function StatusBarButton(action: ButtonAction): ReactElement {
  return <AppButton variant="text" {...action} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { marginLeft: -8, marginRight: -10 } });
