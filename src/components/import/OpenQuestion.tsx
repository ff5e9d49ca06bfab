import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import type { ImportPreview } from '../../hooks/useImportPreview';
import { describeAnswer, type AskedQuestion } from '../../import/preview';
import type { Answer } from '../../import/questions';
import { TapDebouncer } from '../../services/TapDebouncer';
import { AppText } from '../common/AppText';
import { RowGroup } from '../form/RowGroup';
import { ChoiceRow } from './ChoiceRow';

interface Props {
  asked: AskedQuestion;
  preview: ImportPreview;
}

export function OpenQuestion({ asked, preview }: Props): ReactElement {
  const { addressNotation } = useSettings();
  const { clock } = useServices();
  const [tapDebouncer] = useState(() => new TapDebouncer(clock));

  /** The next question appears at the same position, so a double tap must not answer it. */
  function chooseAnswer({ choice }: Answer): void {
    if (tapDebouncer.acceptTap('answer')) {
      preview.changeChoices(choice);
    }
  }

  return (
    <RowGroup>
      <View aria-live="polite" style={styles.prompt}>
        <AppText variant="title" role="heading">
          {asked.prompt}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {`${asked.exampleName}. The file does not say; the device’s manual should.`}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={asked.question.title} style={styles.answers}>
        {asked.question.answers.map((answer) => (
          <ChoiceRow
            key={answer.label}
            role="radio"
            label={answer.label}
            detail={describeAnswer(preview.converter, asked, answer, addressNotation)}
            isChecked={false}
            onPress={() => chooseAnswer(answer)}
          />
        ))}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 4, padding: layout.rowPadding, paddingBottom: 4 },
  answers: { paddingBottom: 8 },
});
