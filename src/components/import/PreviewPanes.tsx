import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, layout } from '../../constants/layout';
import { useConnection } from '../../hooks/useConnection';
import { useImportPreview, type ImportPreview } from '../../hooks/useImportPreview';
import { useImportRowEditor } from '../../hooks/useImportRowEditor';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { usePreviewPoller } from '../../hooks/usePreviewPoller';
import { useSaveImport } from '../../hooks/useSaveImport';
import type { ImportSource } from '../../import/importSource';
import type { BusLocation } from '../../models/profiles/busLocation';
import type { RegisterDef } from '../../models/schema/register';
import { DiscardGuard } from '../common/DiscardGuard';
import type { Option } from '../form/options';
import { Segments } from '../form/Segments';
import { RegistersPane } from './RegistersPane';
import { SaveActions } from './SaveActions';
import { SetupPane } from './SetupPane';
import { SkippedPane } from './SkippedPane';
import { WarningsPane } from './WarningsPane';

type Pane = 'setup' | 'registers' | 'warnings' | 'skipped';

interface Props {
  source: ImportSource;
  location?: BusLocation;
  editedRegister?: RegisterDef;
}

/** To check and Skipped are offered only if they have rows, so that the switch fits a phone. */
function listPaneOptions(preview: ImportPreview, currentPane: Pane): Option<Pane>[] {
  const rowPanes = [
    { value: 'registers', title: 'Rows', rowCount: preview.registerRows.length },
    { value: 'warnings', title: 'To check', rowCount: preview.warningRows.length },
    { value: 'skipped', title: 'Skipped', rowCount: preview.skippedRows.length },
  ] as const;
  const panes = rowPanes.filter(
    ({ value, rowCount }) => rowCount > 0 || value === 'registers' || value === currentPane,
  );
  // Rows that wait for an answer count as skipped, which would read as a failed import.
  const showsCount = (pane: Pane): boolean =>
    !preview.openQuestion && (panes.length < rowPanes.length || pane === 'warnings');
  return [
    { value: 'setup', label: 'Setup' },
    ...panes.map(({ value, title, rowCount }) => ({
      value,
      label: showsCount(value) ? `${title} (${rowCount})` : title,
    })),
  ];
}

/** In landscape, the pane switch and Save move to a side column and leave the height to the pane. */
export function PreviewPanes({ source, location, editedRegister }: Props): ReactElement {
  const preview = useImportPreview(source, location);
  const editRows = useImportRowEditor(preview, editedRegister);
  const { isSavedRef, saveImport } = useSaveImport(source, preview);
  const isLandscape = useIsLandscape();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [chosenPane, setChosenPane] = useState<Pane | null>(null);
  const [showsWritableOnly, setShowsWritableOnly] = useState(false);
  const needsOnlySelection = preview.exceedsRegisterLimit && preview.converter.table === null;
  const pane = chosenPane ?? (needsOnlySelection ? 'registers' : 'setup');
  // A change of the serial settings stops the poller, and a new profile restarts it.
  const { config, framing } = useConnection();
  const polledProfile = useMemo(
    () => ({ ...preview.profile, serialConfig: config, framing }),
    [preview.profile, config, framing],
  );
  const liveValues = usePreviewPoller(polledProfile, pane === 'registers');

  function showPane(newPane: Pane, isWritableOnly = false): void {
    setChosenPane(newPane);
    setShowsWritableOnly(isWritableOnly);
  }

  const paneSwitch = (
    <View style={styles.paneSwitch}>
      <Segments
        label="Show"
        value={pane}
        options={listPaneOptions(preview, pane)}
        onChange={showPane}
      />
    </View>
  );
  return (
    <View style={[styles.fill, isLandscape && styles.split]}>
      {!isLandscape && paneSwitch}
      <View style={styles.fill}>
        {pane === 'setup' && <SetupPane preview={preview} />}
        {pane === 'registers' && (
          <RegistersPane
            key={String(showsWritableOnly)}
            preview={preview}
            liveValues={liveValues}
            showsWritableOnly={showsWritableOnly}
            onShowAll={() => showPane('registers')}
            onEditRow={(row) => editRows([row])}
          />
        )}
        {pane === 'warnings' && <WarningsPane preview={preview} onEditRows={editRows} />}
        {pane === 'skipped' && (
          <SkippedPane
            rows={preview.skippedRows}
            isTable={preview.converter.table !== null}
            onEditRow={(row) => editRows([row])}
          />
        )}
      </View>
      <View style={isLandscape && styles.side}>
        {isLandscape && !isKeyboardVisible && paneSwitch}
        <SaveActions
          preview={preview}
          onReviewWritable={() => showPane('registers', true)}
          onSave={saveImport}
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
