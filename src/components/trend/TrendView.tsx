import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { layout } from '../../constants/layout';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTrend } from '../../hooks/useTrend';
import { useVisibleRegisters } from '../../hooks/useVisibleRegisters';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { findSameUnitRegisters, selectDefaultWindow } from '../../models/trend/trend';
import { AppButton, type ButtonAction } from '../common/AppButton';
import { DockedActions } from '../common/DockedActions';
import { AlarmLimitsDialog } from './AlarmLimitsDialog';
import { ChartCard } from './ChartCard';
import { OverlayDialog } from './OverlayDialog';
import { TrendSummary } from './TrendSummary';

interface Props {
  profile: Profile;
  register: RegisterDef;
}

export function TrendView({ profile, register }: Props): ReactElement {
  const isLandscape = useIsLandscape();
  const [window, setWindow] = useState(() => selectDefaultWindow(profile.pollMs));
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const [dialog, setDialog] = useState<'limits' | 'overlay' | null>(null);
  const candidates = useMemo(
    () => findSameUnitRegisters(profile.registers, register),
    [profile, register],
  );
  const registers = useMemo(
    () => [register, ...candidates.filter(({ id }) => overlayIds.includes(id))],
    [register, candidates, overlayIds],
  );
  const trend = useTrend(profile.id, registers, window);
  useVisibleRegisters(profile.id, registers);

  const actions: ButtonAction[] = [
    { label: 'Alarm limits', icon: 'bell-outline', onPress: () => setDialog('limits') },
  ];
  if (candidates.length > 0) {
    actions.push({ label: 'Compare', icon: 'chart-multiple', onPress: () => setDialog('overlay') });
  }
  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, isLandscape && styles.wideContent]}>
        <TrendSummary profile={profile} series={trend.series[0]} />
        <ChartCard profileId={profile.id} trend={trend} onWindowChange={setWindow}>
          {isLandscape &&
            actions.map((action) => <AppButton key={action.label} variant="text" {...action} />)}
        </ChartCard>
      </ScrollView>
      {!isLandscape && (
        <DockedActions actions={actions.map((action) => ({ ...action, variant: 'outlined' }))} />
      )}
      {dialog === 'limits' && (
        <AlarmLimitsDialog
          profile={profile}
          register={register}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === 'overlay' && (
        <OverlayDialog
          candidates={candidates}
          overlayIds={overlayIds}
          onChange={setOverlayIds}
          onDismiss={() => setDialog(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, paddingHorizontal: layout.gutter, paddingVertical: 8 },
  wideContent: { gap: 4, paddingHorizontal: 4, paddingVertical: 4 },
});
