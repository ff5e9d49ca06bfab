import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import type { SavedDataKey, StorageState } from '../../services/storage/SavedDataStorage';
import { Banner } from './Banner';

const DATA_NAMES: Record<SavedDataKey, string> = {
  profiles: 'profiles',
  quickMessages: 'quick messages',
  settings: 'settings',
};

function describeUnreadableFile({
  key,
  backupName,
}: StorageState['unreadableFiles'][number]): string {
  const backupText =
    backupName === null ? 'The file was left as it is.' : `The file was kept as ${backupName}.`;
  return `Your ${DATA_NAMES[key]} could not be read. ${backupText}`;
}

/** Reports a failed save until it succeeds, and an unreadable file until the user dismisses it. */
export function StorageBanner(): ReactElement | null {
  const { storage } = useServices();
  const { unsavedKeys, unreadableFiles } = useStore(storage);
  if (unsavedKeys.length === 0 && unreadableFiles.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      {unsavedKeys.length > 0 ? (
        <Banner
          severity="error"
          title={`Could not save your ${unsavedKeys.map((key) => DATA_NAMES[key]).join(' and ')}`}
          message="Free some storage and save again before you close the app."
          actions={[{ label: 'Save again', onPress: () => void storage.retrySave() }]}
        />
      ) : (
        <Banner
          severity="warning"
          message={unreadableFiles.map(describeUnreadableFile).join('\n')}
          actions={[{ label: 'OK', onPress: () => storage.dismissUnreadableFiles() }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: 8 } });
