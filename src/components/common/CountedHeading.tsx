import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { AppText } from './AppText';

/** children are controls at the end of the line. */
interface Props extends PropsWithChildren {
  title: string;
  count: number;
}

/** The heading of a list, such as "Profiles (3)". */
export function CountedHeading({ title, count, children }: Props): ReactElement {
  return (
    <View style={[styles.line, children !== undefined && styles.tallLine]}>
      <AppText
        variant="strong"
        role="heading"
        style={styles.title}
      >{`${title} (${count})`}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 8,
  },
  // The list does not move when a control appears.
  tallLine: { minHeight: layout.touchTarget },
  title: { flexGrow: 1, flexShrink: 1 },
});
