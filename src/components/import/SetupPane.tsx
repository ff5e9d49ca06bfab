import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import type { ImportPreview } from '../../hooks/useImportPreview';
import { ScrollContent } from '../common/ScrollContent';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SlaveIdListRow } from '../form/SlaveIdListRow';
import { TextRow } from '../form/TextRow';
import { ChoicesSection } from './ChoicesSection';
import { ColumnsSection, UnusedColumnsSection } from './ColumnsSection';
import { QuestionCard } from './QuestionCard';
import { TypeNamesSection } from './TypeNamesSection';

export function SetupPane({ preview }: { preview: ImportPreview }): ReactElement {
  const { profile, changeFields, openQuestion, converter } = preview;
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
      <Section icon="gauge" title="New profile" description={profile.note}>
        <RowGroup>
          <TextRow
            label="Name"
            autoCapitalize="sentences"
            value={profile.name}
            error={profile.name.trim() === '' ? 'Enter a name' : null}
            onChangeText={(name) => changeFields({ name })}
          />
          <SlaveIdListRow
            key={converter.commonSlaveId}
            initialSlaveIds={preview.slaveIds}
            onChange={(slaveIds) => changeFields({ slaveIds })}
          />
        </RowGroup>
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
