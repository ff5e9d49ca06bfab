import type { ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import type { ImportPreview } from '../../hooks/useImportPreview';
import { describeAnswer, type AskedQuestion } from '../../import/preview';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SelectRow } from '../form/Select';

/** The effective choices, whether the file or the user made them. */
export function ChoicesSection({ preview }: { preview: ImportPreview }): ReactElement {
  const { addressNotation } = useSettings();

  function renderChoice(asked: AskedQuestion): ReactElement {
    const { question, currentAnswer = null, exampleName } = asked;
    const hint =
      currentAnswer && question.describeEffect
        ? `${exampleName}: ${describeAnswer(preview.converter, asked, currentAnswer, addressNotation)}`
        : 'For rows that state none';
    return (
      <SelectRow
        key={question.name}
        label={question.title}
        hint={hint}
        value={currentAnswer}
        options={question.answers.map((answer) => ({ value: answer, label: answer.label }))}
        onChange={({ choice }) => preview.changeChoices(choice)}
      />
    );
  }

  return (
    <Section icon="tune" title="How the file is read">
      <RowGroup>{preview.questions.map(renderChoice)}</RowGroup>
    </Section>
  );
}
