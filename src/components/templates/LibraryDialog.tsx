import { useState, type ReactElement } from 'react';

import { useShowNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';

const LIBRARY_URL = 'https://github.com/nobrega8/mbmap-library';

interface Props {
  hasLibrary: boolean;
  onDismiss: () => void;
}

/** Explains where the library comes from, and adds, replaces or removes it. */
export function LibraryDialog({ hasLibrary, onDismiss }: Props): ReactElement {
  const { deviceLibrary, platform } = useServices();
  const showNotice = useShowNotice();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function openLibraryPage(): void {
    platform.webBrowser
      .openUrl(LIBRARY_URL)
      .catch(() => showNotice(`This phone has no browser. The page is ${LIBRARY_URL}`));
  }

  function chooseFile(): void {
    platform.filePicker.pickFile().then(
      (file) => {
        if (file) {
          onDismiss();
          void deviceLibrary.addFile(file);
        }
      },
      () => showNotice('The file could not be opened.'),
    );
  }

  if (isConfirmingRemoval) {
    return (
      <ConfirmDialog
        title="Remove the library?"
        message="Profiles that you made from it stay."
        confirmLabel="Remove"
        onConfirm={() => void deviceLibrary.removeArchive()}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <AppDialog
      title="Device library"
      dismissLabel="Close"
      onDismiss={onDismiss}
      actions={
        hasLibrary
          ? [{ label: 'Remove', color: 'error', onPress: () => setIsConfirmingRemoval(true) }]
          : []
      }
      summary={
        <AppText variant="hint" color="textSecondary">
          The mbmap library is a public-domain collection of register maps by nobrega8 and
          contributors. Most are not tested on hardware, so check a value against the device before
          you rely on it. It is not part of your backup.
        </AppText>
      }
    >
      <RowGroup>
        <LinkRow
          icon="numeric-1-circle-outline"
          title={hasLibrary ? 'Download a newer ZIP' : 'Download the ZIP'}
          details={[
            'Opens its page in your browser. Tap Code, then Download ZIP (about 12 MB). If you see no Code button, switch to the desktop site.',
          ]}
          onPress={openLibraryPage}
        />
        <LinkRow
          icon="numeric-2-circle-outline"
          title={hasLibrary ? 'Replace the library' : 'Choose the ZIP'}
          details={['Pick mbmap-library-main.zip in Downloads.']}
          onPress={chooseFile}
        />
      </RowGroup>
    </AppDialog>
  );
}
