import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { StyleSheet } from 'react-native';

const MONO_FONT = 'SpaceMono';

export const FONT_ASSETS = { [MONO_FONT]: SpaceMono_400Regular };

export const typography = StyleSheet.create({
  value: { fontSize: 32, fontWeight: '700', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 20, fontWeight: '600' },
  title: { fontSize: 18, fontWeight: '700' },
  label: { fontSize: 16, fontWeight: '500' },
  strong: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  hint: { fontSize: 14, lineHeight: 20 },
  detail: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  // Space Mono joins "fi" and "fl" into one cell. React Native has no working font variant against
  // that, but Android turns ligatures off when the letter spacing exceeds 0.03 em either way.
  mono: { fontSize: 13, lineHeight: 18, fontFamily: MONO_FONT, letterSpacing: -0.5 },
});
