import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { FileError, FilePreview, FileProgress } from '../components/import/FilePreview';
import type { LibraryMap } from '../devices/library/libraryIndex';
import { useLibraryMapFile } from '../hooks/useLibraryMapFile';
import { usePickedFile } from '../hooks/usePickedFile';
import { MAX_IMPORT_SIZE_MB } from '../import/limits';
import type { ImportFile } from '../import/parseImportFile';
import type { BusLocation } from '../models/profiles/busLocation';
import type { RegisterDef } from '../models/schema/register';
import type { ParseResult } from '../models/text/parseResult';

type Params = {
  /** Replaces the file picker. */
  map?: LibraryMap;
  /** Replaces the file's slave ID and serial settings. */
  location?: BusLocation;
  /** The register editor returns its result here. */
  editedRegister?: RegisterDef;
};

function createImportFile(bytes: Uint8Array, name: string): ParseResult<ImportFile> {
  return { value: { name, bytes } };
}

export function ImportScreen({ route }: StaticScreenProps<Params | undefined>): ReactElement {
  const { map, location, editedRegister } = route.params ?? {};
  const { goBack } = useNavigation();
  const { state: pickedState, pickFile } = usePickedFile(createImportFile, MAX_IMPORT_SIZE_MB, {
    opensWithScreen: !map,
  });
  const mapState = useLibraryMapFile(map);
  const state = map ? mapState : pickedState;
  const chooseFile = map ? undefined : pickFile;
  return (
    <Screen title="Import">
      {state.status === 'parsed' && (
        <FilePreview
          file={state.content}
          location={location}
          editedRegister={editedRegister}
          onCancel={goBack}
          onChooseFile={chooseFile}
        />
      )}
      {state.status === 'none' && (
        <EmptyState
          icon="file-import-outline"
          title="Import a register map"
          hint="An Excel workbook, a CSV table, a shared profile or an .mbmap.json file. You see the result before anything is saved."
          action={{ label: 'Choose a file', onPress: pickFile }}
        />
      )}
      {state.status === 'reading' && <FileProgress onCancel={goBack} />}
      {state.status === 'failed' && <FileError error={state.error} onChooseFile={chooseFile} />}
    </Screen>
  );
}
