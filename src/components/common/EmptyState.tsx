import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { AppButton, type ButtonAction } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonAction;
}

/** Fills its parent and says what to do next. */
export function EmptyState({ icon, title, hint, action }: Props): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppIcon name={icon} size={isLandscape ? 48 : 80} color="textSecondary" />
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {hint ? (
        <AppText variant="hint" color="textSecondary" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
      {action && <AppButton variant="pill" {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 32,
    paddingVertical: 16,
  },
  text: { maxWidth: 420, textAlign: 'center' },
});
