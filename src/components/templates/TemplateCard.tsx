import type { ReactElement } from 'react';

import type { Template } from '../../devices/templates';
import type { IconName } from '../common/AppIcon';
import { ListCard } from '../common/ListCard';
import { getRegisterCountLabel, getSerialConfigLabel } from '../profiles/profileMetadata';

const ICONS: Record<Template['category'], IconName> = {
  'Energy meters': 'meter-electric-outline',
  Sensors: 'thermometer',
  Relays: 'electric-switch',
  'Solar chargers': 'solar-power',
  'Motor drives': 'engine-outline',
};

interface Props {
  template: Template;
  onPress: () => void;
}

export function TemplateCard({ template, onPress }: Props): ReactElement {
  const { profile, category, summary } = template;
  return (
    <ListCard
      icon={ICONS[category]}
      title={profile.name}
      accessibilityLabel={profile.name}
      metadata={[
        { icon: 'information-outline', text: summary },
        getRegisterCountLabel(profile),
        getSerialConfigLabel(profile),
      ]}
      onPress={onPress}
    />
  );
}
