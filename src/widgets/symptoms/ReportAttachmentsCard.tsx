import { MAX_ATTACHMENTS_PER_RECORD, type SymptomReport } from '@senda/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachmentDraft } from '../../features/attachments/useAttachmentDraft';
import { useEnqueueOperation } from '../../features/sync/hooks';
import {
  Button,
  Card,
  DiscardSheet,
  SectionHeader,
  useDiscardGuard,
  useToast,
} from '../../shared/ui';
import { AttachmentField } from '../attachments/AttachmentField';
import { AttachmentList } from '../attachments/AttachmentList';

export function ReportAttachmentsCard({ report }: { report: SymptomReport }): ReactElement | null {
  const { t } = useTranslation('symptoms');
  const { showToast } = useToast();
  const enqueueOperation = useEnqueueOperation();
  const { attachmentIds } = report;
  const remainingCount = MAX_ATTACHMENTS_PER_RECORD - attachmentIds.length;
  const draft = useAttachmentDraft(
    { parentType: 'symptomReport', parentId: report.id },
    remainingCount,
  );
  const isDirty = draft.items.length > 0;
  const guard = useDiscardGuard(isDirty);
  const isEditable =
    isDirty || (remainingCount > 0 && report.status !== 'closed' && report.retractedAt === null);
  if (!isEditable && attachmentIds.length === 0) {
    return null;
  }

  async function saveAttachments(): Promise<void> {
    await enqueueOperation('symptom.attach', { reportId: report.id, attachmentIds: draft.ids });
    await draft.enqueue();
    showToast({ message: t('report.attachmentsAdded') });
  }

  return (
    <>
      <SectionHeader title={t('report.attachments')} />
      <Card>
        {attachmentIds.length > 0 && <AttachmentList ids={attachmentIds} />}
        {isEditable && <AttachmentField draft={draft} />}
        {draft.ids.length > 0 && (
          <Button
            label={t('report.addAttachments')}
            isLoading={draft.isPreparing}
            onPress={saveAttachments}
          />
        )}
      </Card>
      <DiscardSheet
        guard={guard}
        onDiscard={() => Promise.all(draft.items.map(({ file }) => draft.removeFile(file)))}
      />
    </>
  );
}
