import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { AppIconButton } from './AppIconButton';
import { AppText } from './AppText';
import { HeaderSearch, type SearchProps } from './HeaderSearch';

export interface ScreenHeaderProps {
  title: string;
  /** One icon button or OverflowMenu, shown before the settings button. */
  headerAction?: ReactNode;
  hasSettingsButton?: boolean;
  /** Adds a button that replaces the header with a search field. */
  search?: SearchProps;
}

function TitleBar({
  title,
  headerAction,
  hasSettingsButton = true,
  search,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = useNavigationState(
    (state) => state.type === 'stack' && state.routes[0].key !== route.key,
  );
  // Sides of equal width centre the title, as far as the screen is wide enough.
  const buttonCount = [search, headerAction, hasSettingsButton].filter(Boolean).length;
  const sideStyle = { width: Math.max(buttonCount, 1) * layout.touchTarget };
  return (
    <>
      <View style={[sideStyle, styles.start]}>
        {isPushed && <AppIconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />}
      </View>
      <AppText role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </AppText>
      <View style={[sideStyle, styles.actions]}>
        {search && (
          <AppIconButton icon="magnify" label={search.label} onPress={() => search.onChange('')} />
        )}
        {headerAction}
        {hasSettingsButton && (
          <AppIconButton
            icon="cog"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </View>
    </>
  );
}

export function ScreenHeader({ search, ...titleProps }: ScreenHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  // A search that the screen opens itself, to show a filter, must not bring up the keyboard.
  const [isOpenedByButton, setIsOpenedByButton] = useState(false);
  const isSearching = typeof search?.query === 'string';
  if (isOpenedByButton && !isSearching) {
    setIsOpenedByButton(false);
  }

  function openSearch(): void {
    setIsOpenedByButton(true);
    search?.onChange('');
  }

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={[styles.bar, !isLandscape && styles.tallBar]}>
        {isSearching ? (
          <HeaderSearch {...search} autoFocus={isOpenedByButton} />
        ) : (
          <TitleBar {...titleProps} search={search && { ...search, onChange: openSearch }} />
        )}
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
  // The high factor makes a long title take the empty space beside Back before it is cut.
  start: { flexShrink: 10_000, minWidth: layout.touchTarget },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    textAlign: 'center',
    fontSize: 20,
    lineHeight: 28,
    fontWeight: '500',
  },
});
