import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useShare } from '../../hooks/useShare';
import { formatProfileCsv } from '../../import/formats/profileCsv';
import { formatProfileJson } from '../../import/formats/profileJson';
import type { Profile } from '../../models/schema/profile';
import { createFileName } from '../../models/text/fileName';
import { AppDialog } from '../common/AppDialog';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';

interface Props {
  profile: Profile;
  onDismiss: () => void;
}

export function ShareProfileDialog({ profile, onDismiss }: Props): ReactElement {
  const { clock } = useServices();
  const { shareText } = useShare();

  function shareProfile(extension: string, text: string, mimeType: string): void {
    onDismiss();
    void shareText(createFileName(profile.name, clock.getEpochMs(), extension), text, mimeType);
  }

  return (
    <AppDialog title={`Share ${profile.name}`} onDismiss={onDismiss}>
      <RowGroup>
        <LinkRow
          icon="code-json"
          title="Profile file (JSON)"
          details={['Everything, for Twinlead on another phone']}
          onPress={() => shareProfile('json', formatProfileJson(profile), 'application/json')}
        />
        <LinkRow
          icon="table"
          title="Spreadsheet (CSV)"
          details={['The registers, to edit and import again']}
          onPress={() => shareProfile('csv', formatProfileCsv(profile), 'text/csv')}
        />
      </RowGroup>
    </AppDialog>
  );
}
