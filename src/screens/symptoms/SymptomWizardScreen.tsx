import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../features/navigation';
import { useWizardData } from '../../features/symptoms/hooks';
import { ErrorState, Screen, StackHeader } from '../../shared/ui';
import { CategoryPageSkeleton } from '../../widgets/symptoms/CategoryPage';
import { GetHelpButton } from '../../widgets/symptoms/GetHelpButton';
import { SymptomWizard } from '../../widgets/symptoms/SymptomWizard';

export function SymptomWizardScreen({ route }: ScreenProps<'SymptomWizard'>): ReactElement {
  const { t } = useTranslation('symptoms');
  const { data, error, refetch } = useWizardData();
  if (data) {
    return (
      <SymptomWizard
        {...data}
        initialCategory={route.params?.category}
        storedDraft={route.params?.draft}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={t('list.report')} />} footer={<GetHelpButton />}>
      {error ? <ErrorState error={error} onRetry={() => refetch()} /> : <CategoryPageSkeleton />}
    </Screen>
  );
}
