import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { useAnswerTrial } from '../../hooks/useAnswerTrial';
import type { ImportPreview } from '../../hooks/useImportPreview';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import type { Answer, Question } from '../../import/questions/question';
import { describeAnswer } from '../../import/questions/rowQuestions';
import { supportsTrial } from '../../import/questions/trialRegisters';
import { isFailedReading } from '../../models/monitor/reading';
import type { TrialValue } from '../../services/import/readTrialValues';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { ChoiceRow } from '../form/ChoiceRow';
import { PreviewValue } from './PreviewValue';

interface Props {
  question: Question;
  preview: ImportPreview;
  onAnswer: (answer: Answer) => void;
}

function renderTrialValues(values: TrialValue[] = []): ReactElement[] {
  const hasValue = values.some(({ reading }) => !isFailedReading(reading));
  return values.map((value) => (
    <PreviewValue key={value.register.id} {...value} showsLabel={hasValue} />
  ));
}

/** The answers to a question, each with what it does and, after a trial, what the device reads under it. */
export function AnswerList({ question, preview, onAnswer }: Props): ReactElement {
  const { addressNotation } = useSettings();
  const sendDisabledReason = useSendDisabledReason();
  const trial = useAnswerTrial(preview, question);
  const { slaveId } = preview.profile;
  const disabledReason = Number.isNaN(slaveId) ? 'No slave ID' : sendDisabledReason;
  const slaveText = preview.hasRowSlaveIds ? 'each row’s slave' : `slave ${slaveId}`;
  return (
    <>
      {supportsTrial(question) && (
        <View style={styles.trial}>
          {!disabledReason && (
            <AppButton
              variant="outlined"
              icon="flask-outline"
              label={trial.isRunning ? 'Reading…' : 'Try on the device'}
              disabled={trial.isRunning}
              onPress={trial.startTrial}
            />
          )}
          <AppText variant="detail" color="textSecondary">
            {disabledReason
              ? `${disabledReason}. With the device connected, you can try each answer on it.`
              : `Reads ${slaveText} under each answer. Writes nothing.`}
          </AppText>
        </View>
      )}
      <View role="radiogroup" aria-label={question.title} style={styles.answers}>
        {question.answers.map((answer, index) => (
          <ChoiceRow
            key={answer.label}
            role="radio"
            label={answer.label}
            detail={describeAnswer(preview.converter, question, answer, addressNotation)}
            isChecked={answer === question.currentAnswer}
            onPress={() => onAnswer(answer)}
          >
            {!disabledReason && renderTrialValues(trial.values[index])}
          </ChoiceRow>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  trial: { gap: 4, paddingHorizontal: layout.rowPadding, paddingVertical: 4 },
  answers: { paddingBottom: 8 },
});
