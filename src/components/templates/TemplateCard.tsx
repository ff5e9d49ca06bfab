import type { ReactElement } from 'react';

import type { Template } from '../../models/profiles/templates';
import { formatSerialConfig } from '../../models/serialConfig';
import { formatCount } from '../../models/text';
import type { IconName } from '../common/AppIcon';
import { ListCard } from '../common/ListCard';
import type { StatusLabelProps } from '../common/StatusLabel';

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
  const { name, registers, serialConfig } = template.profile;
  const metadata: StatusLabelProps[] = [
    { icon: 'information-outline', text: template.summary },
    { icon: 'format-list-numbered', text: formatCount(registers.length, 'register') },
  ];
  if (serialConfig) {
    metadata.push({ icon: 'tune', text: formatSerialConfig(serialConfig) });
  }
  return (
    <ListCard
      icon={ICONS[template.category]}
      title={name}
      accessibilityLabel={name}
      metadata={metadata}
      onPress={onPress}
    />
  );
}
