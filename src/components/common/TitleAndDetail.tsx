import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface Props {
  title: string;
  detail: ReactNode;
}

/** A bold line above a muted one. It takes the free width of its row. */
export function TitleAndDetail({ title, detail }: Props): ReactElement {
  return (
    <View style={styles.text}>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="detail" color="textSecondary">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
