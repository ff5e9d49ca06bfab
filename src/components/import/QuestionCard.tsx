import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import type { ImportPreview } from '../../hooks/useImportPreview';
import type { Question } from '../../import/questions/question';
import { extendToAllSections } from '../../import/questions/rowQuestions';
import { AppText } from '../common/AppText';
import { RowGroup } from '../form/RowGroup';
import { SwitchRow } from '../form/SwitchRow';
import { AnswerList } from './AnswerList';

interface Props {
  question: Question;
  preview: ImportPreview;
}

/** A question that has no answer yet. */
export function QuestionCard({ question, preview }: Props): ReactElement {
  const [appliesToAllSections, setAppliesToAllSections] = useState(false);
  const openSectionCount = preview.questions.filter(
    ({ name, currentAnswer }) => name === 'sectionTables' && !currentAnswer,
  ).length;
  return (
    <RowGroup>
      <View aria-live="polite" style={styles.prompt}>
        <AppText variant="title" role="heading">
          {question.prompt}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {question.detail}
        </AppText>
      </View>
      {question.name === 'sectionTables' && openSectionCount > 1 && (
        <SwitchRow
          label={`Same for all ${openSectionCount} sections`}
          value={appliesToAllSections}
          onChange={setAppliesToAllSections}
        />
      )}
      <AnswerList
        key={preview.profile.slaveId}
        question={appliesToAllSections ? extendToAllSections(question) : question}
        preview={preview}
        onAnswer={({ applyTo }) => preview.updateChoices(applyTo)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 4, padding: layout.rowPadding, paddingBottom: 8 },
});
