import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { useProfiles } from '../../context/ProfilesContext';
import type { ImportPreview } from '../../hooks/useImportPreview';
import { ScrollContent } from '../common/ScrollContent';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SlaveIdListRow } from '../form/SlaveIdListRow';
import { TextRow } from '../form/TextRow';
import { ProfileSelectRow } from '../profiles/ProfileSelectRow';
import { JoinWarnings } from '../templates/JoinWarnings';
import { ChoicesSection } from './ChoicesSection';
import { ColumnsSection, UnusedColumnsSection } from './ColumnsSection';
import { QuestionCard } from './QuestionCard';
import { TypeNamesSection } from './TypeNamesSection';

export function SetupPane({ preview }: { preview: ImportPreview }): ReactElement {
  const { profile, changeFields, openQuestion, converter, target, slaveIds } = preview;
  const hasProfiles = useProfiles().length > 0;
  // A table states no serial settings, and may be for the device that target already reads.
  const isJsonFile = converter.table === null && converter.rowCount > 0;
  const scrollRef = useRef<ScrollView>(null);
  const openQuestionId = openQuestion?.id;
  useEffect(() => {
    if (openQuestionId) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [openQuestionId]);

  return (
    <ScrollContent ref={scrollRef}>
      {openQuestion && (
        <QuestionCard key={openQuestion.id} question={openQuestion} preview={preview} />
      )}
      <Section icon="gauge" title="Profile" description={profile.note}>
        <RowGroup>
          {hasProfiles && (
            <ProfileSelectRow
              label="Add to"
              newProfileLabel="A new profile"
              profileId={target?.id ?? null}
              error={null}
              onChange={(targetId) => changeFields({ targetId })}
            />
          )}
          {!target && (
            <TextRow
              label="Name"
              autoCapitalize="sentences"
              value={profile.name}
              error={profile.name.trim() === '' ? 'Enter a name' : null}
              onChangeText={(name) => changeFields({ name })}
            />
          )}
          <SlaveIdListRow
            slaveIds={slaveIds}
            hint={
              preview.hasRowSlaveIds ? 'Does not apply to rows with their own slave ID.' : undefined
            }
            onChange={(slaveIds) => changeFields({ slaveIds })}
          />
        </RowGroup>
        {target && isJsonFile && (
          <JoinWarnings target={target} device={profile} location={{ slaveIds, config: null }} />
        )}
      </Section>
      <TypeNamesSection preview={preview} />
      <ChoicesSection preview={preview} />
      {converter.table && (
        <>
          <UnusedColumnsSection table={converter.table} preview={preview} />
          <ColumnsSection table={converter.table} preview={preview} />
        </>
      )}
    </ScrollContent>
  );
}
