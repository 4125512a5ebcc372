import { hasActiveStopRule, type SymptomReport } from '@senda/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnqueueOperation } from '../../features/sync/hooks';
import { Banner, Button, ConfirmSheet, useToast } from '../../shared/ui';

export function RetractReportButton({ report }: { report: SymptomReport }): ReactElement {
  const { t } = useTranslation('symptoms');
  const { showToast } = useToast();
  const enqueueOperation = useEnqueueOperation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function retractReport(): Promise<void> {
    await enqueueOperation('symptom.retract', { reportId: report.id });
    setIsSheetOpen(false);
    showToast({ message: t('retraction.done') });
  }

  return (
    <>
      {report.retractedAt === null && (
        <Button
          label={t('retraction.action')}
          icon={Undo2}
          variant="plain"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('retraction.title')}
        message={t('retraction.message')}
        confirmLabel={t('retraction.confirm')}
        isDestructive
        onConfirm={retractReport}
        onClose={() => setIsSheetOpen(false)}
      >
        {hasActiveStopRule(report) && (
          <Banner tone="warning" message={t('retraction.stopRuleRemains')} />
        )}
      </ConfirmSheet>
    </>
  );
}
