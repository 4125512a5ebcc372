import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOutsideTeamHours } from '../../features/symptoms/hooks';
import { useCentre, useOptionalPatient } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { Text } from '../../shared/ui';

/** Renders nothing within team hours, unless the patient has been discharged. */
export function TeamHoursNotice(): ReactElement | null {
  const { t } = useTranslation('symptoms');
  const { formatTeamHours } = useFormatter();
  const { teamHours } = useCentre();
  const isOutsideTeamHours = useIsOutsideTeamHours();
  const isDischarged = useOptionalPatient()?.status === 'discharged';
  if (!isOutsideTeamHours && !isDischarged) {
    return null;
  }
  return (
    <Text variant="secondary">
      <Text variant="secondaryStrong">{t('delivery.unwatched')}</Text>{' '}
      {isDischarged
        ? t('delivery.discharged')
        : t('delivery.teamHours', { hours: formatTeamHours(teamHours) })}
    </Text>
  );
}
