import type { ReactElement } from 'react';

import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { PreviewPanes } from '../components/import/PreviewPanes';
import { usePickedFile } from '../hooks/usePickedFile';
import { MAX_IMPORT_SIZE_MB } from '../import/limits';
import { parseImportFile } from '../import/parseImportFile';

export function ImportScreen(): ReactElement {
  const { state, pickFile } = usePickedFile(parseImportFile, MAX_IMPORT_SIZE_MB, {
    opensWithScreen: true,
  });
  return (
    <Screen title="Import">
      {state.status === 'none' && (
        <EmptyState
          icon="file-import-outline"
          title="Import a register map"
          hint="A CSV or TSV table, a shared profile or an .mbmap.json file. You see the result before anything is saved."
          action={{ label: 'Choose a file', onPress: pickFile }}
        />
      )}
      {state.status === 'reading' && <EmptyState icon="timer-sand" title="Reading the file…" />}
      {state.status === 'refused' && (
        <EmptyState
          icon="file-alert-outline"
          title="This file cannot be imported"
          hint={state.error}
          action={{ label: 'Choose another file', onPress: pickFile }}
        />
      )}
      {state.status === 'parsed' && <PreviewPanes source={state.content} />}
    </Screen>
  );
}
