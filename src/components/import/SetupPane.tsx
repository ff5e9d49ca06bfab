import type { ReactElement } from 'react';

import type { ImportPreview } from '../../hooks/useImportPreview';
import type { ImportSource } from '../../import/importSource';
import { ScrollContent } from '../common/ScrollContent';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SlaveIdRow } from '../form/SlaveIdRow';
import { TextRow } from '../form/TextRow';
import { ChoicesSection } from './ChoicesSection';
import { ColumnsSection } from './ColumnsSection';
import { OpenQuestion } from './OpenQuestion';
import { UnknownTypesSection } from './UnknownTypesSection';

interface Props {
  source: ImportSource;
  preview: ImportPreview;
}

export function SetupPane({ source, preview }: Props): ReactElement {
  const { fields, changeFields, openQuestion } = preview;
  return (
    <ScrollContent>
      {openQuestion && <OpenQuestion asked={openQuestion} preview={preview} />}
      <Section icon="gauge" title="New profile" description={source.profile.note}>
        <RowGroup>
          <TextRow
            label="Name"
            autoCapitalize="sentences"
            value={fields.name}
            error={fields.name.trim() === '' ? 'Enter a name' : null}
            onChangeText={(name) => changeFields({ name })}
          />
          <SlaveIdRow slaveId={fields.slaveId} onChange={(slaveId) => changeFields({ slaveId })} />
        </RowGroup>
      </Section>
      {preview.unknownTypes.length > 0 && <UnknownTypesSection preview={preview} />}
      {!openQuestion && preview.questions.length > 0 && <ChoicesSection preview={preview} />}
      {source.table && (
        <ColumnsSection
          table={source.table}
          columns={preview.converter.choices.columns ?? {}}
          onChange={(columns) => preview.changeChoices({ columns })}
        />
      )}
    </ScrollContent>
  );
}
