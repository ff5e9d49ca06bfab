import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import type { DeviceChoice } from '../../devices/deviceSearch';
import { useDeviceSuggestions } from '../../hooks/useDeviceSuggestions';
import type { ObservedRange } from '../../models/discovery/busTraffic';
import { LabelledProgress } from '../common/LabelledProgress';
import { NoticeLine } from '../common/NoticeLine';
import { DevicePicker } from '../templates/DevicePicker';

interface Props {
  /** What another master reads from one slave. It must keep its identity between renders. */
  ranges: ObservedRange[];
  onPick: (choice: DeviceChoice) => void;
}

/** A DevicePicker that starts with the devices whose registers fit the traffic. */
export function ObservedDevicePicker({ ranges, onPick }: Props): ReactElement {
  const { suggestions, searchProgress, matchingMapCount, searchLibrary } =
    useDeviceSuggestions(ranges);
  return (
    <>
      <DevicePicker includesProfiles suggestions={suggestions} onPick={onPick} />
      {searchLibrary && (
        <NoticeLine
          severity="info"
          icon="book-open-outline"
          title="Library maps may fit too"
          mainAction={{ label: 'Find them', onPress: searchLibrary }}
        />
      )}
      {searchProgress !== null && (
        <View style={styles.progress}>
          <LabelledProgress
            progress={searchProgress}
            label="Comparing the library with the requests"
          />
        </View>
      )}
      {matchingMapCount === 0 && (
        <NoticeLine severity="info" title="No library map fits the requests" />
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { padding: layout.gutter } });
