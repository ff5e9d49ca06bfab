import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useHasListened } from '../../hooks/useIsListening';
import { useLinkStatistics } from '../../hooks/useLinkStatistics';
import type { Profile } from '../../models/schema/profile';
import { StatTiles } from '../common/StatTiles';

export function PollCounters({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const hasListened = useHasListened(profile.id);
  const { sentCount, successCount, errorCount } = useLinkStatistics(profile.id);
  return (
    <View style={[styles.counters, isLandscape && styles.compact]}>
      <StatTiles
        isCompact={isLandscape}
        stats={[
          { label: hasListened ? 'Reads' : 'Sent', value: sentCount },
          { label: 'Good', value: successCount, color: successCount > 0 ? 'success' : undefined },
          {
            label: 'Errors',
            value: errorCount,
            color: errorCount > 0 ? 'error' : undefined,
            onPress: () => navigation.navigate('Events', { profileId: profile.id }),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counters: { paddingHorizontal: layout.gutter, paddingBottom: 8 },
  compact: { paddingTop: 3, paddingBottom: 3 },
});
