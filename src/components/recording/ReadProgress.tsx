import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelledProgress } from '../common/LabelledProgress';

/** Fills its parent while a recording is being read. progress runs from 0 to 1. */
export function ReadProgress({ progress }: { progress: number }): ReactElement {
  return (
    <View style={styles.box}>
      <LabelledProgress
        progress={progress}
        label={`Reading the recording… ${Math.floor(100 * progress)}%`}
      />
    </View>
  );
}

const styles = StyleSheet.create({ box: { flexGrow: 1, justifyContent: 'center', padding: 32 } });
