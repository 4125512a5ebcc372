import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareFhirBundle } from '../../features/export/useShareFhirBundle';
import { useShareSummary } from '../../features/export/useShareSummary';
import type { PeriodSelection } from '../../features/patientRecord/useRecordPeriod';
import { useSyncNow } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { Button, Divider, ListRow, Sheet, Text } from '../../shared/ui';
import { ConnectionRequiredBanner } from '../sync/ConnectionRequiredBanner';
import { PeriodSelector } from './PeriodSelector';

interface ExportSheetProps {
  isOpen: boolean;
  selection: PeriodSelection;
  onClose: () => void;
}

export function ExportSheet({ isOpen, selection, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation('patientRecord');
  const { formatDate } = useFormatter();
  const syncNow = useSyncNow();
  const summary = useShareSummary();
  const fhirBundle = useShareFhirBundle();
  const { period } = selection;

  /** The server writes the export, so it first needs the entries that are still in the queue. */
  async function runExport(shareFile: () => Promise<void>): Promise<void> {
    await syncNow();
    await shareFile();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('export.title')} onClose={onClose}>
      <Text color="textMuted">{t('export.message')}</Text>
      <ConnectionRequiredBanner />
      <PeriodSelector selection={selection} />
      <ListRow
        icon={FileText}
        tone="accent"
        title={t('export.fileTitle')}
        subtitle={`${formatDate(period.fromDate)} – ${formatDate(period.toDate)}`}
      />
      <Button
        label={t('export.sharePdf')}
        icon={Share}
        isLoading={summary.isPending}
        onPress={() => runExport(() => summary.mutateAsync(period))}
      />
      <Divider />
      <Text variant="secondary" color="textMuted">
        {t('export.fhirMessage')}
      </Text>
      <Button
        label={t('export.shareFhir')}
        variant="secondary"
        isLoading={fhirBundle.isPending}
        onPress={() => runExport(() => fhirBundle.mutateAsync())}
      />
    </Sheet>
  );
}
