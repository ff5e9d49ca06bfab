import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  description?: string;
  /** A control at the right of the heading. */
  trailing?: ReactNode;
}

/** An icon heading over its children, usually a RowGroup. */
export function Section({ icon, title, description, trailing, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppIcon name={icon} />
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      {description ? (
        <AppText variant="hint" color="textSecondary">
          {description}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
