import type { ComponentProps, ReactElement } from 'react';

import type { DeviceChoice } from '../../devices/deviceSearch';
import type { LibraryMap } from '../../devices/library/libraryIndex';
import type { Template } from '../../devices/templates';
import { formatList } from '../../models/text/countText';
import type { IconName } from '../common/AppIcon';
import { ListCard } from '../common/ListCard';
import type { StatusLabelProps } from '../common/StatusLabel';
import {
  getRegisterCountLabel,
  getSerialConfigLabel,
  getSlaveLabel,
} from '../profiles/profileMetadata';

const MAX_LISTED_MODEL_COUNT = 4;

const CATEGORY_ICONS: Record<Template['category'], IconName> = {
  'Energy meters': 'meter-electric-outline',
  Sensors: 'thermometer',
  Relays: 'electric-switch',
  'Solar chargers': 'solar-power',
  'Motor drives': 'engine-outline',
};

export const MAP_STATUS_LABELS: Record<LibraryMap['status'], StatusLabelProps> = {
  verified: { icon: 'check-decagram-outline', text: 'Tested', color: 'success' },
  official: { icon: 'file-document-outline', text: 'From documentation' },
  unofficial: { icon: 'alert-outline', text: 'Unofficial', color: 'warning' },
};

/** Returns the models that the map's name does not state, or null if there is none. */
function getModelsLabel({ name, models }: LibraryMap): StatusLabelProps | null {
  const otherModels = models.filter((model) => !name.includes(model));
  const text = formatList(otherModels, MAX_LISTED_MODEL_COUNT);
  return text ? { icon: 'tag-outline', text } : null;
}

function getCardContent(
  choice: DeviceChoice,
): Pick<ComponentProps<typeof ListCard>, 'icon' | 'title' | 'metadata'> {
  switch (choice.kind) {
    case 'profile': {
      const { profile } = choice;
      const metadata = [getRegisterCountLabel(profile.registers.length), getSlaveLabel(profile)];
      return { icon: 'gauge', title: profile.name, metadata };
    }
    case 'template': {
      const { profile, category, summary } = choice.template;
      return {
        icon: CATEGORY_ICONS[category],
        title: profile.name,
        metadata: [
          { icon: 'information-outline', text: summary },
          MAP_STATUS_LABELS.official,
          getRegisterCountLabel(profile.registers.length),
          getSerialConfigLabel(profile),
        ],
      };
    }
    case 'map': {
      const { map } = choice;
      return {
        icon: 'book-open-outline',
        title: map.name,
        metadata: [
          MAP_STATUS_LABELS[map.status],
          getRegisterCountLabel(map.registerCount),
          getModelsLabel(map),
        ],
      };
    }
  }
}

interface Props {
  choice: DeviceChoice;
  onPress: () => void;
}

export function DeviceCard({ choice, onPress }: Props): ReactElement {
  const content = getCardContent(choice);
  return <ListCard {...content} accessibilityLabel={content.title} onPress={onPress} />;
}
