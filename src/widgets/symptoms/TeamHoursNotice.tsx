import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOutsideTeamHours } from '../../features/symptoms/hooks';
import { useCentre } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { Text } from '../../shared/ui';

/** Renders nothing within team hours. */
export function TeamHoursNotice(): ReactElement | null {
  const { t } = useTranslation('symptoms');
  const { formatTeamHours } = useFormatter();
  const { teamHours } = useCentre();
  const isOutsideTeamHours = useIsOutsideTeamHours();
  if (!isOutsideTeamHours) {
    return null;
  }
  return (
    <Text variant="secondary">
      <Text variant="secondaryStrong">{t('delivery.unwatched')}</Text>{' '}
      {t('delivery.teamHours', { hours: formatTeamHours(teamHours) })}
    </Text>
  );
}
