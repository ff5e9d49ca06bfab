import { useNavigation } from '@react-navigation/native';

import type { LibraryMap } from '../devices/library/libraryIndex';
import type { BusLocation } from '../models/profiles/busLocation';

/** Returns a function that opens a map in the import preview. */
export function useOpenLibraryMap(): (map: LibraryMap, location?: BusLocation) => void {
  const navigation = useNavigation();
  return (map, location) => navigation.navigate('Import', { map, location });
}
