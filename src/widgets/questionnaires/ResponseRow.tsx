import { formatScoreOutOf, type QuestionnaireResponse } from '@senda/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../shared/localisation';
import { Badge, ListRow } from '../../shared/ui';
import { getAlertTone } from '../measurements/alertTone';

interface ResponseRowProps {
  response: QuestionnaireResponse;
  onPress: () => void;
}

export function ResponseRow({ response, onPress }: ResponseRowProps): ReactElement {
  const { t } = useTranslation(['questionnaires', 'measurements']);
  const { language, localizeText, formatDateTime } = useFormatter();
  const { title, completedAt, score, maxScore, alertLevel, retractedAt } = response;
  const badge = retractedAt ? (
    <Badge label={t('measurements:retraction.badge')} />
  ) : (
    <Badge
      label={score === null ? t('levels.red') : formatScoreOutOf(score, maxScore, language)}
      tone={getAlertTone(alertLevel)}
      icon={alertLevel ? TriangleAlert : undefined}
    />
  );
  return (
    <ListRow
      title={localizeText(title)}
      subtitle={formatDateTime(completedAt)}
      trailing={badge}
      onPress={onPress}
    />
  );
}
