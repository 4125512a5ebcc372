import { useNavigation } from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteSymptomDraft,
  useSymptomDrafts,
  type SymptomDraftEntry,
} from '../../features/symptoms/draftHooks';
import { canResumeAnswers } from '../../features/symptoms/drafts';
import { useFormatter } from '../../shared/localisation';
import { useNow } from '../../shared/services';
import { Banner, Button, ButtonRow, ConfirmSheet } from '../../shared/ui';
import { CallTeamButton } from './CallTeamButton';

function DraftReportBanner({ draft, protocol }: SymptomDraftEntry): ReactElement {
  const { t } = useTranslation('symptoms');
  const navigation = useNavigation();
  const { localizeText, formatDateTime } = useFormatter();
  const deleteDraft = useDeleteSymptomDraft();
  const [isConfirming, setIsConfirming] = useState(false);
  const state = canResumeAnswers(draft, protocol, useNow()) ? 'resumable' : 'outdated';
  const message = t(`draft.${state}`, { time: formatDateTime(draft.startedAt) });
  return (
    <>
      <Banner
        tone={draft.hasUrgentAnswer ? 'danger' : 'warning'}
        icon={ClipboardPen}
        title={t('draft.title', { symptom: localizeText(draft.title) })}
        message={draft.hasUrgentAnswer ? `${t('draft.urgent')} ${message}` : message}
      >
        {draft.hasUrgentAnswer && <CallTeamButton variant="danger" />}
        <ButtonRow>
          <Button
            label={t('draft.resume')}
            variant="surface"
            size="compact"
            onPress={() =>
              navigation.navigate('SymptomWizard', { category: draft.category, draft })
            }
          />
          <Button
            label={t('draft.discard')}
            variant="plain"
            size="compact"
            onPress={() => setIsConfirming(true)}
          />
        </ButtonRow>
      </Banner>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('draft.discardTitle')}
        message={t('draft.discardMessage')}
        confirmLabel={t('draft.discardConfirm')}
        isDestructive
        onConfirm={() => deleteDraft(draft.reportId)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function DraftReportBanners(): ReactElement[] {
  return useSymptomDrafts().map(entry => (
    <DraftReportBanner key={entry.draft.reportId} {...entry} />
  ));
}
