import { fromBase64 } from '@exodus/bytes/base64.js';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { FileError, FilePreview, FileProgress } from '../components/import/FilePreview';
import { usePickedFile } from '../hooks/usePickedFile';
import { MAX_IMPORT_SIZE_MB } from '../import/limits';
import type { ImportFile } from '../import/parseImportFile';
import type { BusLocation } from '../models/profiles/busLocation';
import type { RegisterDef } from '../models/schema/register';
import type { ParseResult } from '../models/text/parseResult';

type Params = {
  /** Replaces the file picker. The bytes are in Base64, because route parameters must be serializable. */
  file?: { name: string; base64: string };
  /** Replaces the file's slave ID and serial settings. */
  location?: BusLocation;
  /** The register editor returns its result here. */
  editedRegister?: RegisterDef;
};

function createImportFile(bytes: Uint8Array, name: string): ParseResult<ImportFile> {
  return { value: { name, bytes } };
}

export function ImportScreen({ route }: StaticScreenProps<Params | undefined>): ReactElement {
  const { file: givenFile, location, editedRegister } = route.params ?? {};
  const { goBack } = useNavigation();
  const { state, pickFile } = usePickedFile(createImportFile, MAX_IMPORT_SIZE_MB, {
    opensWithScreen: !givenFile,
  });
  const decodedFile = useMemo(
    () => givenFile && { name: givenFile.name, bytes: fromBase64(givenFile.base64) },
    [givenFile],
  );
  const file = state.status === 'parsed' ? state.content : decodedFile;
  return (
    <Screen title="Import">
      {file && (
        <FilePreview
          file={file}
          location={location}
          editedRegister={editedRegister}
          onCancel={goBack}
          onChooseFile={givenFile ? undefined : pickFile}
        />
      )}
      {!file && state.status === 'none' && (
        <EmptyState
          icon="file-import-outline"
          title="Import a register map"
          hint="An Excel workbook, a CSV table, a shared profile or an .mbmap.json file. You see the result before anything is saved."
          action={{ label: 'Choose a file', onPress: pickFile }}
        />
      )}
      {state.status === 'reading' && <FileProgress onCancel={goBack} />}
      {state.status === 'refused' && <FileError error={state.error} onChooseFile={pickFile} />}
    </Screen>
  );
}
