import { Button } from '@mantine/core';
import type { SymptomReport } from '@senda/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseAlertModal } from '../alerts/CloseAlertModal';
import { useOpenPatientAlerts, type Alert } from '../alerts/queries';
import { ReportStatusModal, type StatusChange } from './ReportStatusModal';

interface ReportActionsProps {
  report: SymptomReport;
  patientId: string;
}

export function ReportActions({ report, patientId }: ReportActionsProps): ReactNode {
  const { t } = useTranslation('symptoms');
  const alertsQuery = useOpenPatientAlerts(patientId);
  const [statusChange, setStatusChange] = useState<StatusChange | null>(null);
  const [closingAlert, setClosingAlert] = useState<Alert | null>(null);

  /** A report with an open alert is closed through that alert, which needs an outcome. */
  function openClosureForm(): void {
    const alert = alertsQuery.data?.items.find(({ occurrences }) =>
      occurrences.some(({ sourceId }) => sourceId === report.id),
    );
    if (alert) {
      setClosingAlert(alert);
    } else {
      setStatusChange('closure');
    }
  }

  return (
    <>
      {report.status === 'open' && (
        <Button variant="default" onClick={() => setStatusChange('review')}>
          {t('review.action')}
        </Button>
      )}
      {report.status !== 'closed' && (
        <Button variant="light" loading={alertsQuery.isPending} onClick={openClosureForm}>
          {t('closure.action')}
        </Button>
      )}
      {statusChange && (
        <ReportStatusModal
          change={statusChange}
          report={report}
          patientId={patientId}
          onClose={() => setStatusChange(null)}
        />
      )}
      {closingAlert && (
        <CloseAlertModal initialAlert={closingAlert} onClose={() => setClosingAlert(null)} />
      )}
    </>
  );
}
