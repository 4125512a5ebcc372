import { ALERT_TONES, type AlertLevel, type QuestionnaireResponse } from '@senda/domain';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../shared/ui';

export function LevelBadge({ level }: { level: AlertLevel | null }): ReactNode {
  const { t } = useTranslation('questionnaires');
  return (
    level && (
      <StatusBadge tone={ALERT_TONES[level]} icon={TriangleAlert}>
        {t(`levels.${level}`)}
      </StatusBadge>
    )
  );
}

export function ResponseBadge({ response }: { response: QuestionnaireResponse }): ReactNode {
  const { t } = useTranslation('measurements');
  return response.retractedAt ? (
    <StatusBadge tone="neutral">{t('retracted')}</StatusBadge>
  ) : (
    <LevelBadge level={response.alertLevel} />
  );
}
