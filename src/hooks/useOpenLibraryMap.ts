import { toBase64 } from '@exodus/bytes/base64.js';
import { useNavigation } from '@react-navigation/native';

import { useShowNotice } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import type { LibraryMap } from '../devices/library/libraryIndex';
import type { BusLocation } from '../models/profiles/busLocation';

/** Returns a function that opens a map in the import preview, or shows why it cannot. */
export function useOpenLibraryMap(): (map: LibraryMap, location?: BusLocation) => void {
  const navigation = useNavigation();
  const { deviceLibrary } = useServices();
  const showNotice = useShowNotice();
  return (map, location) => {
    const { value: bytes, error } = deviceLibrary.getState().archive?.unpackMap(map) ?? {};
    if (bytes) {
      navigation.navigate('Import', {
        file: { name: map.path, base64: toBase64(bytes) },
        location,
      });
    } else {
      showNotice(error ?? 'The library has been removed.');
    }
  };
}
