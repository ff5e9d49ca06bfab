import { useState, type ReactElement } from 'react';

import { listGroups } from '../../models/monitor/registerSections';
import type { ReportScope } from '../../models/report/reportScope';
import type { Profile } from '../../models/schema/profile';
import { formatList } from '../../models/text/countText';
import { AppDialog } from '../common/AppDialog';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';
import { SegmentsRow } from '../form/Segments';
import { SwitchRow } from '../form/SwitchRow';

const KIND_OPTIONS: { value: ReportScope['kind']; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'starred', label: 'Starred' },
  { value: 'groups', label: 'Groups' },
];

interface Props {
  profile: Profile;
  scope: ReportScope;
  disabled: boolean;
  onChange: (scope: ReportScope) => void;
}

/** Renders nothing for a profile that has neither stars nor groups. */
export function ReportScopeRows({
  profile,
  scope,
  disabled,
  onChange,
}: Props): ReactElement | null {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const groups = listGroups(profile);
  const availability = {
    all: true,
    starred: profile.registers.some(({ isStarred }) => isStarred),
    groups: groups.length > 0,
  };
  const options = KIND_OPTIONS.filter(({ value }) => availability[value]);
  if (options.length === 1) {
    return null;
  }

  function selectKind(kind: ReportScope['kind']): void {
    onChange({ ...scope, kind });
    setIsDialogOpen(kind === 'groups' && scope.groups.length === 0);
  }

  function toggleGroup(group: string, isSelected: boolean): void {
    onChange({
      ...scope,
      groups: groups.filter((item) => (item === group ? isSelected : scope.groups.includes(item))),
    });
  }

  return (
    <RowGroup>
      <SegmentsRow
        label="Registers"
        value={scope.kind}
        options={options}
        disabled={disabled}
        onChange={selectKind}
      />
      {scope.kind === 'groups' && (
        <LinkRow
          icon="format-list-checks"
          title="Choose groups"
          details={[formatList(scope.groups) || 'None chosen']}
          disabled={disabled}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <AppDialog
          title="Groups in the report"
          dismissLabel="Done"
          onDismiss={() => setIsDialogOpen(false)}
        >
          <RowGroup>
            {groups.map((group) => (
              <SwitchRow
                key={group}
                label={group}
                value={scope.groups.includes(group)}
                onChange={(isSelected) => toggleGroup(group, isSelected)}
              />
            ))}
          </RowGroup>
        </AppDialog>
      )}
    </RowGroup>
  );
}
