import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import type { ReportPreview } from '../../hooks/useReport';
import { useShare } from '../../hooks/useShare';
import { useStore } from '../../hooks/useStore';
import { describeTaskFailure } from '../../models/commissioning/taskFailure';
import { renderReport } from '../../models/report/renderReport';
import { describeAffectedData } from '../../models/text/describeDataProblems';
import { createFileName } from '../../models/text/fileName';
import { captureReport } from '../../services/report/captureReport';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { DockedActions } from '../common/DockedActions';

export function ShareReportAction({
  report: { profile, scope, checks },
  reader,
  readDisabledReason,
}: ReportPreview): ReactElement {
  const services = useServices();
  const { addressNotation } = useSettings();
  const { shareFile } = useShare();
  const { progress, failure } = useStore(reader);
  const [isPrinting, setIsPrinting] = useState(false);
  const [unreadDataText, setUnreadDataText] = useState<string | null>(null);

  /** Runs before the share sheet opens and pauses polling. */
  function printReport(): Promise<string> {
    const report = captureReport(services, profile, scope, reader.getState().lastRead);
    const html = renderReport(report, services.reportForm.getState(), addressNotation);
    const fileName = createFileName(`Report ${profile.name}`, report.createdAt, 'pdf');
    setIsPrinting(true);
    return services.platform.pdfPrinter
      .printToFile(html, fileName)
      .finally(() => setIsPrinting(false));
  }

  async function shareReport(): Promise<void> {
    const registers = checks.map(({ register }) => register);
    if (readDisabledReason !== null || (await reader.readRegisters(profile, registers))) {
      await shareFile(printReport, 'application/pdf');
    }
  }

  function startSharing(): void {
    const problems = services.storage
      .getUnreadProblems()
      .filter(({ key }) => key === 'writeHistories');
    if (problems.length > 0) {
      setUnreadDataText(describeAffectedData(problems));
    } else {
      void shareReport();
    }
  }

  if (progress !== null) {
    return (
      <DockedActions
        hint={`Reading the registers… ${Math.floor(100 * progress)}%`}
        actions={[{ label: 'Stop reading', icon: 'stop', onPress: () => reader.stop() }]}
      />
    );
  }
  const failureText =
    failure && `Not every register was read. ${describeTaskFailure(failure, addressNotation)}`;
  return (
    <>
      <DockedActions
        hint={checks.length === 0 ? 'No register is chosen' : failureText}
        actions={[
          {
            label: isPrinting ? 'Making the PDF…' : 'Share PDF',
            icon: 'share-variant',
            disabled: isPrinting || checks.length === 0,
            onPress: startSharing,
          },
        ]}
      />
      {unreadDataText !== null && (
        <ConfirmDialog
          title="Share an incomplete report?"
          message={`The report may lack writes, because the app could not read ${unreadDataText}.`}
          confirmLabel="Share anyway"
          onConfirm={() => void shareReport()}
          onDismiss={() => setUnreadDataText(null)}
        />
      )}
    </>
  );
}
