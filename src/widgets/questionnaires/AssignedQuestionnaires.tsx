import { useNavigation } from '@react-navigation/native';
import type { ContentOf } from '@senda/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestionnaires } from '../../features/questionnaires/hooks';
import { useNextTask } from '../../features/schedule/hooks';
import { ListCard, ListRow } from '../../shared/ui';
import { QuestionnaireRow } from './QuestionnaireRow';

function AssignedQuestionnaireCard({
  content,
}: {
  content: ContentOf<'questionnaire'>;
}): ReactElement | null {
  const task = useNextTask('questionnaire', content.key);
  return (
    task && (
      <ListCard>
        <QuestionnaireRow content={content} />
      </ListCard>
    )
  );
}

/** The questionnaires that have an open task, and the way to all the others. */
export function AssignedQuestionnaires(): ReactElement {
  const { t } = useTranslation('questionnaires');
  const navigation = useNavigation();
  const { data: questionnaires = [] } = useQuestionnaires();
  return (
    <>
      {questionnaires.map(content => (
        <AssignedQuestionnaireCard key={content.key} content={content} />
      ))}
      <ListCard>
        <ListRow
          icon={ClipboardList}
          title={t('list.title')}
          subtitle={t('list.subtitle')}
          onPress={() => navigation.navigate('Questionnaires')}
        />
      </ListCard>
    </>
  );
}
