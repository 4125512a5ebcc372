import { useNavigation } from '@react-navigation/native';
import { countDaysBetween, estimateQuestionnaireMinutes, type ContentOf } from '@senda/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNextTask } from '../../features/schedule/hooks';
import { useFormatter } from '../../shared/localisation';
import { ListRow } from '../../shared/ui';

export function QuestionnaireRow({
  content,
}: {
  content: ContentOf<'questionnaire'>;
}): ReactElement {
  const { t } = useTranslation('questionnaires');
  const navigation = useNavigation();
  const { today, localizeText, formatDate } = useFormatter();
  const task = useNextTask('questionnaire', content.key);

  function describeDueDate(localDate: string): string {
    const dayCount = countDaysBetween(today, localDate);
    if (dayCount > 1) {
      return t('due.date', { date: formatDate(localDate, 'dayMonth') });
    }
    return t(dayCount === 1 ? 'due.tomorrow' : 'due.today');
  }

  const duration = t('minutes', { count: estimateQuestionnaireMinutes(content.body) });
  return (
    <ListRow
      icon={ListChecks}
      tone="accent"
      title={localizeText(content.body.title)}
      subtitle={`${task ? describeDueDate(task.localDate) : t('due.optional')} · ${duration}`}
      onPress={() => navigation.navigate('Questionnaire', { questionnaireKey: content.key })}
    />
  );
}
