import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { contentColumn, layout } from '../../constants/layout';

/** The scrolling body of a form: gutters, spacing between children, and a centred column on a tablet. */
export function ScrollContent({
  children,
  ref,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactElement {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: {
    ...contentColumn,
    padding: layout.gutter,
    gap: 20,
  },
});
