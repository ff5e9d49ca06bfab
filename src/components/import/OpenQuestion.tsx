import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import type { ImportPreview } from '../../hooks/useImportPreview';
import { describeAnswer, type AskedQuestion } from '../../import/preview';
import { AppText } from '../common/AppText';
import { RowGroup } from '../form/RowGroup';
import { ChoiceRow } from './ChoiceRow';

interface Props {
  asked: AskedQuestion;
  preview: ImportPreview;
}

export function OpenQuestion({ asked, preview }: Props): ReactElement {
  const { addressNotation } = useSettings();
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
            onPress={() => preview.changeChoices(answer.choice)}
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
