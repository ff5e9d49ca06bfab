import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useImportSource } from '../../hooks/useImportSource';
import type { ImportFile } from '../../import/parseImportFile';
import { EmptyState } from '../common/EmptyState';
import { PreviewPanes } from './PreviewPanes';

interface Props extends Omit<ComponentProps<typeof PreviewPanes>, 'source'> {
  file: ImportFile;
  onCancel: () => void;
  onChooseFile?: () => void;
}

export function FileProgress({ onCancel }: Pick<Props, 'onCancel'>): ReactElement {
  return (
    <>
      <View>
        <ProgressBar indeterminate />
      </View>
      <EmptyState
        icon="timer-sand"
        title="Reading the file…"
        action={{ label: 'Cancel', onPress: onCancel }}
      />
    </>
  );
}

export function FileError({
  error,
  onChooseFile,
}: { error: string } & Pick<Props, 'onChooseFile'>): ReactElement {
  return (
    <EmptyState
      icon="file-alert-outline"
      title="This file cannot be imported"
      hint={error}
      action={onChooseFile && { label: 'Choose another file', onPress: onChooseFile }}
    />
  );
}

/** Parses file, wherever it comes from, and shows its preview. */
export function FilePreview({ file, onCancel, onChooseFile, ...paneProps }: Props): ReactElement {
  const result = useImportSource(file);
  if (result === null) {
    return <FileProgress onCancel={onCancel} />;
  }
  return result.error === undefined ? (
    <PreviewPanes source={result.value} {...paneProps} />
  ) : (
    <FileError error={result.error} onChooseFile={onChooseFile} />
  );
}
