import { useState, type ReactElement } from 'react';

import type { ImportPreview } from '../../hooks/useImportPreview';
import type { Answer, Question } from '../../import/questions/question';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { AnswerList } from './AnswerList';
import { PagedRowGroup } from './PagedRowGroup';

/** The effective choices, whether the file or the user made them. A row opens its question again. */
export function ChoicesSection({ preview }: { preview: ImportPreview }): ReactElement | null {
  const [questionId, setQuestionId] = useState<string | null>(null);
  const answeredQuestions = preview.questions.filter(({ currentAnswer }) => currentAnswer);
  const question = answeredQuestions.find(({ id }) => id === questionId);

  function changeAnswer(answer: Answer): void {
    setQuestionId(null);
    if (answer !== question?.currentAnswer) {
      preview.updateChoices(answer.applyTo);
    }
  }

  function renderChoice({ id, title, currentAnswer }: Question): ReactElement {
    return (
      <LinkRow
        key={id}
        icon="check"
        title={title}
        details={[currentAnswer?.label ?? '']}
        onPress={() => setQuestionId(id)}
      />
    );
  }

  return answeredQuestions.length === 0 ? null : (
    <Section icon="tune" title="How the file is read">
      <PagedRowGroup items={answeredQuestions} renderItem={renderChoice} />
      {question && (
        <AppDialog title={question.prompt} onDismiss={() => setQuestionId(null)}>
          <AppText variant="detail" color="textSecondary">
            {question.detail}
          </AppText>
          <RowGroup>
            <AnswerList question={question} preview={preview} onAnswer={changeAnswer} />
          </RowGroup>
        </AppDialog>
      )}
    </Section>
  );
}
