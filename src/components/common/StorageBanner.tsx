import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useShowNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useShare } from '../../hooks/useShare';
import { useStore } from '../../hooks/useStore';
import type { DataProblem } from '../../models/schema/savedData';
import { describeAffectedData, describeAffectedKeys } from '../../models/text/describeDataProblems';
import { Banner } from './Banner';

const CAUSES_BY_URGENCY = ['writeError', 'readError', 'newerVersion'] as const;

/** Returns all problems with the most urgent cause. Damaged files follow singly, each with its detail. */
function selectShownProblems(problems: DataProblem[]): DataProblem[] {
  const groups = CAUSES_BY_URGENCY.map((cause) =>
    problems.filter((problem) => problem.cause === cause),
  );
  return groups.find((group) => group.length > 0) ?? problems.slice(0, 1);
}

/** A file that was not loaded is never overwritten, so changes to its content are not saved. */
function describeReadConsequence(problems: DataProblem[]): string {
  const unsavedParts = [
    problems.some(({ key }) => key === 'settings') && 'the settings',
    problems.some(({ scope }) => scope === 'order') && 'the order',
  ].filter(Boolean);
  return unsavedParts.length > 0
    ? `Nothing was deleted, but changes to ${unsavedParts.join(' and ')} are not saved.`
    : 'Nothing was deleted.';
}

/** All problems must have the same cause. */
function useBannerProps(problems: DataProblem[]): ComponentProps<typeof Banner> {
  const { storage, platform } = useServices();
  const { shareFile } = useShare();
  const showNotice = useShowNotice();
  const [{ cause, detail = 'The data is damaged.', backupName = '' }] = problems;
  const affectedData = describeAffectedData(problems);
  const consequence = describeReadConsequence(problems);
  const dismissProblems = (): void => storage.dismissProblems(problems);

  async function retryOperation(startOperation: () => unknown): Promise<void> {
    startOperation();
    await storage.waitUntilSaved();
    if (storage.problems.getState().some((problem) => problem.cause === cause)) {
      showNotice('That failed again.');
    }
  }

  function shareDamagedFile(): void {
    void shareFile(async () => platform.documentFiles.getFileUri(backupName), 'application/json');
  }

  switch (cause) {
    case 'writeError':
      return {
        severity: 'error',
        title: `Could not save ${describeAffectedKeys(problems)}`,
        message: 'Free some storage and save again before you close the app.',
        actions: [
          { label: 'Save again', onPress: () => void retryOperation(() => storage.saveChanges()) },
        ],
      };
    case 'readError':
      return {
        severity: 'error',
        title: `Could not read ${affectedData}`,
        message: `The phone’s storage reported an error. ${consequence}`,
        actions: [
          { label: 'Later', onPress: dismissProblems },
          {
            label: 'Try again',
            onPress: () => void retryOperation(() => storage.loadUnreadFiles()),
          },
        ],
      };
    case 'newerVersion':
      return {
        severity: 'warning',
        title: 'Saved by a newer version of Twinlead',
        message: `Update the app to open ${affectedData}. ${consequence}`,
        actions: [{ label: 'OK', onPress: dismissProblems }],
      };
    case 'damaged':
      return {
        severity: 'warning',
        title: `Could not open ${affectedData}`,
        message: `${detail} Share the file to keep a copy that you can repair.`,
        actions: [
          { label: 'Share the file', onPress: shareDamagedFile },
          { label: 'OK', onPress: dismissProblems },
        ],
      };
  }
}

function ProblemBanner({ problems }: { problems: DataProblem[] }): ReactElement {
  return (
    <View style={styles.container}>
      <Banner {...useBannerProps(problems)} />
    </View>
  );
}

/** Reports a failed save until it succeeds, and a file that was not loaded until the user dismisses it. */
export function StorageBanner(): ReactElement | null {
  const problems = useStore(useServices().storage.problems);
  return problems.length > 0 ? <ProblemBanner problems={selectShownProblems(problems)} /> : null;
}

const styles = StyleSheet.create({ container: { padding: 8 } });
