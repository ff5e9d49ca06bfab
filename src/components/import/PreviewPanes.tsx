import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, layout } from '../../constants/layout';
import { useAddProfile } from '../../hooks/useAddProfile';
import { useImportPreview } from '../../hooks/useImportPreview';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { ImportSource } from '../../import/importSource';
import { formatCount } from '../../models/text/countText';
import { SAVE_BUTTON } from '../common/buttonPresets';
import { DiscardGuard } from '../common/DiscardGuard';
import { DockedActions } from '../common/DockedActions';
import type { Option } from '../form/options';
import { Segments } from '../form/Segments';
import { RegistersPane } from './RegistersPane';
import { SetupPane } from './SetupPane';
import { SkippedPane } from './SkippedPane';

type Pane = 'setup' | 'registers' | 'skipped';

/** In landscape, the pane switch and Save move to a side column and leave the height to the pane. */
export function PreviewPanes({ source }: { source: ImportSource }): ReactElement {
  const preview = useImportPreview(source);
  const addProfile = useAddProfile();
  const { openMonitor } = useOpenTab();
  const isLandscape = useIsLandscape();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [pane, setPane] = useState<Pane>('setup');
  const isSavedRef = useRef(false);

  function saveProfile(): void {
    if (!isSavedRef.current) {
      isSavedRef.current = true;
      openMonitor(addProfile(preview.buildProfile()).id);
    }
  }

  const { registerRows, skippedRows, saveDisabledReason, openQuestion } = preview;
  // Rows that wait for an answer count as skipped, which would read as a failed import.
  const formatPaneLabel = (title: string, rowCount: number): string =>
    openQuestion ? title : `${title} (${rowCount})`;
  const paneOptions: Option<Pane>[] = [
    { value: 'setup', label: 'Setup' },
    { value: 'registers', label: formatPaneLabel('Rows', registerRows.length) },
    { value: 'skipped', label: formatPaneLabel('Skipped', skippedRows.length) },
  ];
  const paneSwitch = (
    <View style={styles.paneSwitch}>
      <Segments label="Show" value={pane} options={paneOptions} onChange={setPane} />
    </View>
  );
  const skippedHint =
    skippedRows.length > 0 ? `${formatCount(skippedRows.length, 'row')} will be skipped` : null;
  return (
    <View style={[styles.fill, isLandscape && styles.split]}>
      {!isLandscape && paneSwitch}
      <View style={styles.fill}>
        {pane === 'setup' && <SetupPane source={source} preview={preview} />}
        {pane === 'registers' && <RegistersPane preview={preview} />}
        {pane === 'skipped' && <SkippedPane rows={skippedRows} isTable={source.table !== null} />}
      </View>
      <View style={isLandscape && styles.side}>
        {isLandscape && !isKeyboardVisible && paneSwitch}
        <DockedActions
          hint={saveDisabledReason ?? skippedHint}
          actions={[
            {
              ...SAVE_BUTTON,
              label: openQuestion
                ? 'Save'
                : `Save ${formatCount(preview.selectedCount, 'register')}`,
              disabled: saveDisabledReason !== null,
              onPress: saveProfile,
            },
          ]}
        />
      </View>
      <DiscardGuard hasChanges={preview.hasChanges} isSavedRef={isSavedRef} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  side: { width: 240, justifyContent: 'space-between' },
  paneSwitch: {
    ...contentColumn,
    paddingHorizontal: layout.gutter,
    paddingTop: 8,
    paddingBottom: 4,
  },
});
