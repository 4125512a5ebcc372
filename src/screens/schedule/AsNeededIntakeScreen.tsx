import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../features/navigation';
import { useIntakeDetails } from '../../features/schedule/doseDetails';
import { QueryState, SheetScreen } from '../../shared/ui';
import { AsNeededForm } from '../../widgets/schedule/AsNeededForm';
import { MissingTask } from '../../widgets/schedule/MissingTask';
import { SheetSkeleton } from '../../widgets/schedule/SheetSkeleton';

export function AsNeededIntakeScreen({ route }: ScreenProps<'AsNeededIntake'>): ReactElement {
  const { t } = useTranslation('schedule');
  const detailsQuery = useIntakeDetails(route.params.medicationId);
  return (
    <SheetScreen title={t('asNeeded.title')} isTitleHidden>
      <QueryState query={detailsQuery} skeleton={<SheetSkeleton />}>
        {details =>
          details?.medication.regimen.type === 'asNeeded' ? (
            <AsNeededForm details={details} regimen={details.medication.regimen} />
          ) : (
            <MissingTask />
          )
        }
      </QueryState>
    </SheetScreen>
  );
}
