import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, layout } from '../../constants/layout';
import { useProfiles } from '../../context/ProfilesContext';
import { searchDevices, type DeviceChoice, type DeviceSection } from '../../devices/deviceSearch';
import { loadTemplates } from '../../devices/templates';
import { useDeviceLibrary } from '../../hooks/useDeviceLibrary';
import { useNextFrameValue } from '../../hooks/useNextFrameValue';
import { useRetainedState } from '../../hooks/useRetainedState';
import { Banner } from '../common/Banner';
import { CardList } from '../common/CardList';
import { CountedHeading } from '../common/CountedHeading';
import { FieldInput } from '../form/FieldInput';
import { DeviceCard } from './DeviceCard';
import { LibraryPanel } from './LibraryPanel';

type PickerItem = DeviceSection | DeviceChoice;

interface Props {
  includesProfiles?: boolean;
  initialQuery?: string;
  /** Listed first while the search is empty. */
  suggestions?: DeviceSection;
  onPick: (choice: DeviceChoice) => void;
}

/** Fills a Screen with one search over the templates, the library and, optionally, the saved profiles. */
export function DevicePicker({
  includesProfiles,
  initialQuery = '',
  suggestions,
  onPick,
}: Props): ReactElement {
  const profiles = useProfiles();
  const [templates] = useState(loadTemplates);
  const { archive } = useDeviceLibrary();
  const [query, setQuery] = useRetainedState('deviceQuery', initialQuery);
  const deferredQuery = useNextFrameValue(query.trim());
  const listRef = useRef<FlashListRef<PickerItem>>(null);

  const items = useMemo(() => {
    const sections = searchDevices(
      { profiles: includesProfiles ? profiles : [], templates, maps: archive?.maps ?? [] },
      deferredQuery,
    );
    if (deferredQuery === '' && suggestions?.choices.length) {
      sections.unshift(suggestions);
    }
    return sections.flatMap((section): PickerItem[] => [section, ...section.choices]);
  }, [includesProfiles, profiles, templates, archive, suggestions, deferredQuery]);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop();
  }

  return (
    <>
      <View style={styles.search}>
        <FieldInput
          label="Search templates"
          placeholder="Search maker or model"
          returnKeyType="search"
          value={query}
          onChangeText={changeQuery}
        />
      </View>
      <CardList
        ref={listRef}
        data={items}
        getItemType={(item) => ('kind' in item ? 'card' : 'heading')}
        renderCard={(item) =>
          'kind' in item ? (
            <DeviceCard choice={item} onPress={() => onPick(item)} />
          ) : (
            <CountedHeading title={item.title} count={item.choices.length} />
          )
        }
        header={
          <>
            {items.length === 0 && (
              <Banner
                severity="info"
                title="No device matches"
                message="Try fewer words, or add the device’s register map from a file on the Profiles tab."
              />
            )}
            <LibraryPanel showsLink={deferredQuery === '' || items.length === 0} />
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...contentColumn, paddingHorizontal: layout.gutter, paddingTop: 12, paddingBottom: 4 },
});
