import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { seriesColors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsListening } from '../../hooks/useIsListening';
import { useReading } from '../../hooks/useReading';
import { useTrend } from '../../hooks/useTrend';
import { useTrendOverlay } from '../../hooks/useTrendOverlay';
import { useVisibleRegisters } from '../../hooks/useVisibleRegisters';
import type { Profile } from '../../models/schema/profile';
import {
  isNumericRegister,
  isReadableRegister,
  type RegisterDef,
} from '../../models/schema/register';
import { hasTrend, selectDefaultWindow } from '../../models/trend/trend';
import { getQualifiedName } from '../../models/values/registerDisplay';
import { AppButton, type AppButtonProps } from '../common/AppButton';
import { DockedActions } from '../common/DockedActions';
import { RegisterChoiceDialog } from '../monitor/RegisterChoiceDialog';
import { WriteDialog } from '../monitor/WriteDialog';
import { ChartCard } from '../trend/ChartCard';
import { AlarmLimitsDialog } from './AlarmLimitsDialog';
import { RegisterDetails } from './RegisterDetails';
import { RegisterSummary } from './RegisterSummary';

const MAX_OVERLAID_COUNT = seriesColors.length - 1;

interface Props {
  profile: Profile;
  register: RegisterDef;
}

/** Everything about one register. Only a measurement has the statistics and the chart. */
export function RegisterView({ profile, register }: Props): ReactElement {
  const { addressNotation } = useSettings();
  const [window, setWindow] = useState(() => selectDefaultWindow(profile.pollMs));
  const [dialog, setDialog] = useState<'limits' | 'overlay' | 'write' | null>(null);
  const { candidates, registers, setOverlaid } = useTrendOverlay(profile, register);
  const isListening = useIsListening(profile.id);
  const entry = useReading(profile, register.id);
  const trend = useTrend(profile.id, registers, window);
  useVisibleRegisters(profile.id, registers);
  const hasChart = hasTrend(register);
  // In landscape a chart needs the height, so the summary takes one line and the buttons join its toolbar.
  const isCompact = useIsLandscape() && hasChart;

  const actions: AppButtonProps[] = [];
  if (isNumericRegister(register) && isReadableRegister(register)) {
    actions.push({
      label: 'Alarm limits',
      variant: 'outlined',
      onPress: () => setDialog('limits'),
    });
  }
  if (candidates.length > 0) {
    actions.push({ label: 'Overlay', variant: 'outlined', onPress: () => setDialog('overlay') });
  }
  if (register.isWritable && !isListening) {
    actions.push({ label: 'Write', onPress: () => setDialog('write') });
  }

  const dialogProps = { profile, register, onDismiss: () => setDialog(null) };
  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, isCompact && styles.compactContent]}>
        <RegisterSummary
          register={register}
          entry={entry}
          buckets={hasChart ? trend.series[0].buckets : null}
          isCompact={isCompact}
        />
        {hasChart && (
          <ChartCard profileId={profile.id} trend={trend} onWindowChange={setWindow}>
            {isCompact &&
              actions.map((action) => <AppButton key={action.label} {...action} variant="text" />)}
          </ChartCard>
        )}
        <RegisterDetails profile={profile} register={register} entry={entry} />
      </ScrollView>
      {!isCompact && actions.length > 0 && <DockedActions actions={actions} />}
      {dialog === 'limits' && <AlarmLimitsDialog {...dialogProps} />}
      {dialog === 'write' && <WriteDialog {...dialogProps} />}
      {dialog === 'overlay' && (
        <RegisterChoiceDialog
          title="Overlay"
          hint={`Add up to ${MAX_OVERLAID_COUNT} registers with the same unit to the chart.`}
          choices={candidates.map((candidate) => ({
            id: candidate.id,
            name: getQualifiedName(candidate, addressNotation),
            isSelected: registers.includes(candidate),
            onChange: (isSelected) => setOverlaid(candidate.id, isSelected),
          }))}
          maxSelectedCount={MAX_OVERLAID_COUNT}
          onDismiss={dialogProps.onDismiss}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, paddingHorizontal: layout.gutter, paddingVertical: 8 },
  compactContent: { gap: 4, paddingHorizontal: 4, paddingVertical: 4 },
});
