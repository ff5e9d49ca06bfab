import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import type { RecognitionState } from '../../services/discovery/recognition/DeviceRecognizer';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { cardSurface } from '../common/cardStyles';
import { PropertyList } from '../common/PropertyList';
import { InterruptionBanner } from '../discovery/InterruptionBanner';
import { CandidateCard } from './CandidateCard';
import { RecognitionAlternatives } from './RecognitionAlternatives';
import { RecognitionSteps } from './RecognitionSteps';

function TitledGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="strong" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

function NoMatchBanner({ slaveId, hasAnswered }: RecognitionState): ReactElement {
  return hasAnswered ? (
    <Banner
      severity="info"
      title={`Slave ${slaveId} was not recognised`}
      message="Its answers fit no known device. A search for its model may still find a map."
    />
  ) : (
    <Banner
      severity="warning"
      title={`Slave ${slaveId} did not answer`}
      message="Check its ID and the serial settings, or let Find devices search for them."
    />
  );
}

interface Props {
  recognition: RecognitionState;
  /** The current label of the button that starts a recognition. It defaults to Start. */
  startLabel?: string;
}

export function RecognitionResults({ recognition, startLabel }: Props): ReactElement {
  const { status, slaveId, candidates, properties, progress, hasFailedRequest } = recognition;
  const hasCandidates = candidates.length > 0;
  return (
    <>
      <InterruptionBanner status={status} resumeLabel={startLabel} />
      {status === 'finished' && !hasCandidates && !hasFailedRequest && (
        <NoMatchBanner {...recognition} />
      )}
      {hasCandidates && (
        <TitledGroup title={`${candidates.length > 1 ? 'Matches' : 'Match'} for slave ${slaveId}`}>
          {candidates.map((candidate) => (
            <CandidateCard
              key={candidate.source === 'library' ? candidate.map.path : candidate.profile.id}
              candidate={candidate}
            />
          ))}
        </TitledGroup>
      )}
      {status === 'finished' && hasFailedRequest && (
        <Banner
          severity="warning"
          title="A match may be missing"
          message={`Responses of slave ${slaveId} were damaged, late or missing, or it was busy. Check the wiring and the serial settings, and that no other device has its ID.`}
        />
      )}
      {status === 'stopped' && (
        <Banner severity="info" message="Stopped early, so a match may be missing." />
      )}
      {properties.length > 0 && (
        <TitledGroup title="What it says about itself">
          <View style={styles.properties}>
            <PropertyList
              properties={Object.fromEntries(properties.map(({ name, text }) => [name, text]))}
            />
          </View>
        </TitledGroup>
      )}
      {status === 'running' && (
        <TitledGroup title={`Asking slave ${slaveId}`}>
          <RecognitionSteps progress={progress} />
        </TitledGroup>
      )}
      {status !== 'running' && recognition.hasAnswered && (
        <TitledGroup title={hasCandidates ? 'Not your device?' : 'What you can do'}>
          <RecognitionAlternatives slaveId={slaveId} />
        </TitledGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  properties: { ...cardSurface, padding: layout.rowPadding },
});
