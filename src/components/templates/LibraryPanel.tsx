import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import {
  MAX_LIBRARY_SIZE_MB,
  MAX_UNPACKED_LIBRARY_SIZE_MB,
} from '../../devices/library/LibraryArchive';
import { useDeviceLibrary } from '../../hooks/useDeviceLibrary';
import { formatCount } from '../../models/text/countText';
import type { LibraryErrorCause } from '../../services/library/DeviceLibrary';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { LabelledProgress } from '../common/LabelledProgress';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';
import { LibraryDialog } from './LibraryDialog';

const ERROR_MESSAGES: Record<LibraryErrorCause, string> = {
  tooLarge: `This file is larger than the limit of ${MAX_LIBRARY_SIZE_MB} MB.`,
  tooLargeUnpacked: `This ZIP is too large unpacked. The limit is ${MAX_UNPACKED_LIBRARY_SIZE_MB} MB.`,
  notZip: 'This is not a ZIP file. Choose the download as it is, without unpacking it.',
  notLibrary: 'This ZIP is not the mbmap library. Look for mbmap-library-main.zip.',
  newerVersion: 'This library needs a newer version of Twinlead.',
  damaged: 'This ZIP is damaged or incomplete. Download it again.',
  readError: 'The file could not be opened. If it is in cloud storage, download it first.',
  writeError: 'It could not be saved. Free some storage and try again.',
  loadError: 'Add its ZIP again. Your profiles are not affected.',
  removeError: 'Its file could not be deleted. Try again.',
};

const STORED_LIBRARY_ERROR_TITLES: Partial<Record<LibraryErrorCause, string>> = {
  loadError: 'The library could not be opened',
  removeError: 'The library was not removed',
};

/** Opens the dialog that adds, replaces or removes the library, and shows the progress or the error. */
export function LibraryPanel({ showsLink }: { showsLink: boolean }): ReactElement {
  const { deviceLibrary } = useServices();
  const { isLoaded, archive, addProgress, errorCause } = useDeviceLibrary();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (addProgress !== null) {
    return (
      <View style={styles.progressRow}>
        <View style={styles.progress}>
          <LabelledProgress
            progress={addProgress}
            label="Adding the library. You can search meanwhile."
          />
        </View>
        <AppButton variant="text" label="Cancel" onPress={() => deviceLibrary.cancelAdding()} />
      </View>
    );
  }
  const addErrorTitle = archive ? 'The old library was kept' : 'The library was not added';
  const link = archive
    ? {
        title: 'Device library',
        details: [`${formatCount(archive.maps.length, 'map')} from mbmap`],
      }
    : { title: 'Add 1,500 more devices', details: ['A free library that works offline'] };
  return (
    <>
      {errorCause && (
        <Banner
          severity="error"
          title={STORED_LIBRARY_ERROR_TITLES[errorCause] ?? addErrorTitle}
          message={ERROR_MESSAGES[errorCause]}
          actions={[{ label: 'Dismiss', onPress: () => deviceLibrary.clearError() }]}
        />
      )}
      {showsLink && (
        <RowGroup>
          <LinkRow
            icon="bookshelf"
            {...(isLoaded ? link : { title: 'Device library', details: ['Opening…'] })}
            disabled={!isLoaded}
            onPress={() => setIsDialogOpen(true)}
          />
        </RowGroup>
      )}
      {isDialogOpen && (
        <LibraryDialog hasLibrary={archive !== null} onDismiss={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  progress: { flex: 1 },
});
