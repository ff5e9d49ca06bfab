import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { AppIconButton } from './AppIconButton';
import { AppText } from './AppText';

export interface ScreenHeaderProps {
  title: string;
  /** One icon button or OverflowMenu, shown before the settings button. */
  headerAction?: ReactNode;
  hasSettingsButton?: boolean;
}

export function ScreenHeader({
  title,
  headerAction,
  hasSettingsButton = true,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = useNavigationState(
    (state) => state.type === 'stack' && state.routes[0].key !== route.key,
  );
  const { top } = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const sideStyle = headerAction && hasSettingsButton ? styles.wideSide : styles.side;
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={[styles.bar, !isLandscape && styles.tallBar]}>
        <View style={sideStyle}>
          {isPushed && <AppIconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />}
        </View>
        <AppText role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </AppText>
        <View style={[sideStyle, styles.actions]}>
          {headerAction}
          {hasSettingsButton && (
            <AppIconButton
              icon="cog"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.header },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.touchTarget,
    paddingHorizontal: 4,
  },
  tallBar: { minHeight: 56 },
  side: { width: layout.touchTarget },
  wideSide: { width: 2 * layout.touchTarget },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  title: { flex: 1, textAlign: 'center', fontSize: 20, lineHeight: 28, fontWeight: '500' },
});
