import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useShare } from '../../hooks/useShare';
import { renderReport } from '../../models/report/renderReport';
import type { Profile } from '../../models/schema/profile';
import { createFileName } from '../../models/text/fileName';
import { captureReport } from '../../services/report/captureReport';
import { DockedActions } from '../common/DockedActions';

export function ShareReportAction({ profile }: { profile: Profile }): ReactElement {
  const services = useServices();
  const { addressNotation } = useSettings();
  const { shareFile } = useShare();
  const [isPrinting, setIsPrinting] = useState(false);

  /** Runs before the share sheet opens and pauses polling. */
  function printReport(): Promise<string> {
    const report = captureReport(services, profile);
    const html = renderReport(report, services.reportForm.getState(), addressNotation);
    const fileName = createFileName(`Report ${profile.name}`, report.createdAt, 'pdf');
    setIsPrinting(true);
    return services.platform.pdfPrinter
      .printToFile(html, fileName)
      .finally(() => setIsPrinting(false));
  }

  return (
    <DockedActions
      actions={[
        {
          label: isPrinting ? 'Making the PDF…' : 'Share PDF',
          icon: 'share-variant',
          disabled: isPrinting,
          onPress: () => void shareFile(printReport, 'application/pdf'),
        },
      ]}
    />
  );
}
