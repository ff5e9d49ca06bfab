import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import type { ImportPreview } from '../../hooks/useImportPreview';
import { describeAnswer, type AskedQuestion } from '../../models/import/preview';
import type { Answer } from '../../models/import/questions';
import { AppText } from '../common/AppText';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SelectRow } from '../form/Select';
import { ChoiceRow } from './ChoiceRow';

function describeExample({ exampleRow }: AskedQuestion): string {
  return `Line ${exampleRow.line}, ${exampleRow.label}`;
}

/** Asks the open questions one at a time, above the choices that are already made. */
export function QuestionsSection({ preview }: { preview: ImportPreview }): ReactElement {
  const { questions, converter, changeChoices } = preview;
  const { addressNotation } = useSettings();
  const openQuestion = questions.find(({ currentAnswer }) => !currentAnswer);
  const describeEffect = (asked: AskedQuestion, answer: Answer): string | undefined =>
    describeAnswer(converter, asked, answer, addressNotation);

  function renderMadeChoice(asked: AskedQuestion): ReactElement | null {
    const { question, currentAnswer } = asked;
    if (!currentAnswer) {
      return null;
    }
    const effect = describeEffect(asked, currentAnswer);
    return (
      <SelectRow
        key={question.name}
        label={question.title}
        hint={
          question.describeEffect
            ? `${describeExample(asked)}: ${effect}`
            : 'For rows that state none'
        }
        value={currentAnswer}
        options={question.answers.map((answer) => ({ value: answer, label: answer.label }))}
        onChange={({ choice }) => changeChoices(choice)}
      />
    );
  }

  return (
    <>
      {openQuestion && (
        <RowGroup>
          <View aria-live="polite" style={styles.prompt}>
            <AppText variant="title" role="heading">
              {openQuestion.prompt}
            </AppText>
            <AppText variant="detail" color="textSecondary" numberOfLines={3}>
              {`${describeExample(openQuestion)}. The file does not say; the device’s manual should.`}
            </AppText>
          </View>
          <View role="radiogroup" aria-label={openQuestion.question.title} style={styles.answers}>
            {openQuestion.question.answers.map((answer) => (
              <ChoiceRow
                key={answer.label}
                role="radio"
                label={answer.label}
                detail={describeEffect(openQuestion, answer)}
                isChecked={false}
                onPress={() => changeChoices(answer.choice)}
              />
            ))}
          </View>
        </RowGroup>
      )}
      {questions.some(({ currentAnswer }) => currentAnswer) && (
        <Section icon="tune" title="How the file is read">
          <RowGroup>{questions.map(renderMadeChoice)}</RowGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 4, padding: layout.rowPadding, paddingBottom: 4 },
  answers: { paddingBottom: 8 },
});
