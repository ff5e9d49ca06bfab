import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import type { ImportPreview } from '../../hooks/useImportPreview';
import { formatCount } from '../../models/text/countText';
import type { AppButtonProps } from '../common/AppButton';
import { SAVE_BUTTON } from '../common/buttonPresets';
import { DockedActions } from '../common/DockedActions';
import { LabelledProgress } from '../common/LabelledProgress';

interface Props {
  preview: ImportPreview;
  onReviewWritable: () => void;
  onSave: () => void;
}

/** Save, with what it leaves out and what it makes writable; or the progress of a long conversion. */
export function SaveActions({ preview, onReviewWritable, onSave }: Props): ReactElement {
  const navigation = useNavigation();
  const { converter, convertedCount, openQuestion, saveDisabledReason } = preview;
  if (convertedCount < converter.rowCount) {
    return (
      <View>
        <View style={styles.progress}>
          <LabelledProgress
            progress={convertedCount / converter.rowCount}
            label={`Reading row ${convertedCount} of ${converter.rowCount}…`}
          />
        </View>
        <DockedActions
          actions={[{ label: 'Cancel', variant: 'outlined', onPress: navigation.goBack }]}
        />
      </View>
    );
  }

  const omittedCount =
    preview.warningRows.length + preview.skippedRows.filter(({ isJoined }) => !isJoined).length;
  const omittedHint =
    omittedCount > 0 ? `${formatCount(omittedCount, 'row')} will be left out` : null;
  const { registerCount, writableCount } = preview;
  const reviewButton: AppButtonProps = {
    label: `${writableCount} writable`,
    accessibilityLabel: `Review ${writableCount} writable`,
    variant: 'text',
    color: 'warning',
    onPress: onReviewWritable,
  };
  const saveButton: AppButtonProps = {
    ...SAVE_BUTTON,
    label: openQuestion ? 'Save' : `Save ${formatCount(registerCount, 'register')}`,
    disabled: saveDisabledReason !== null,
    onPress: onSave,
  };
  return (
    <DockedActions
      hint={saveDisabledReason ?? omittedHint}
      actions={writableCount > 0 && !openQuestion ? [reviewButton, saveButton] : [saveButton]}
    />
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: layout.gutter, paddingVertical: 8 },
});
