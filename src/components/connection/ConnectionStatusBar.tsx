import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useActivities } from '../../hooks/useActivities';
import { useConnection } from '../../hooks/useConnection';
import { CONNECTION_ERROR_TEXT } from '../../models/connection/connectionErrorText';
import { AppText } from '../common/AppText';
import { ActivityBadge } from './ActivityBadge';
import { ConnectButton } from './ConnectButton';
import { ConnectionSummary } from './ConnectionSummary';

/** It is on every screen, so no screen needs its own message for a connection that has ended. */
export function ConnectionStatusBar(): ReactElement {
  const { lastError } = useConnection();
  const activities = useActivities();
  const routeName = useRoute().name;
  // The Connect screen shows the error in a banner, with its buttons.
  const errorText = lastError && routeName !== 'Connect' && CONNECTION_ERROR_TEXT[lastError];
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <ConnectionSummary isCompact={activities.length > 0} />
        {activities.map((activity) => (
          <ActivityBadge key={activity.text} {...activity} />
        ))}
        <ConnectButton />
      </View>
      {errorText && (
        <AppText
          variant="detail"
          color="warning"
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          style={styles.error}
        >
          {`${errorText.title}. ${errorText.advice}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surfaceVariant },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: layout.gutter },
  error: { paddingHorizontal: layout.gutter, paddingBottom: 6 },
});
