import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../features/navigation';
import { useQuestionnaireSession } from '../../features/questionnaires/hooks';
import { useSyncNow } from '../../features/sync/hooks';
import { EmptyState, QueryState, Screen, SkeletonForm, StackHeader } from '../../shared/ui';
import { QuestionnaireWizard } from '../../widgets/questionnaires/QuestionnaireWizard';

export function QuestionnaireScreen({ route }: ScreenProps<'Questionnaire'>): ReactElement {
  const { t } = useTranslation(['questionnaires', 'common']);
  const syncNow = useSyncNow();
  const query = useQuestionnaireSession(route.params.questionnaireKey);
  if (query.data) {
    return <QuestionnaireWizard session={query.data} />;
  }
  return (
    <Screen header={<StackHeader title={t('list.title')} />}>
      <QueryState query={query} skeleton={<SkeletonForm />}>
        {() => (
          <EmptyState
            icon={SearchX}
            title={t('missing.title')}
            message={t('missing.message')}
            action={{ label: t('common:actions.retry'), icon: RotateCw, onPress: syncNow }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
