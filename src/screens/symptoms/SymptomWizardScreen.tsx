import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWizardData } from '../../features/symptoms/hooks';
import { ErrorState, Screen, SkeletonList, StackHeader } from '../../shared/ui';
import { GetHelpButton } from '../../widgets/symptoms/GetHelpButton';
import { SymptomWizard } from '../../widgets/symptoms/SymptomWizard';

export function SymptomWizardScreen(): ReactElement {
  const { t } = useTranslation('symptoms');
  const { data, error, refetch } = useWizardData();
  if (data) {
    return <SymptomWizard {...data} />;
  }
  return (
    <Screen header={<StackHeader title={t('list.report')} />} footer={<GetHelpButton />}>
      {error ? <ErrorState error={error} onRetry={() => refetch()} /> : <SkeletonList />}
    </Screen>
  );
}
