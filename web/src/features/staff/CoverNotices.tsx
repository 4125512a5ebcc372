import { Button } from '@mantine/core';
import { CalendarClock } from 'lucide-react';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { Banner } from '../../shared/ui';
import { useOwnCovers } from './useOwnCovers';

const EndCoverDialog = lazy(async () => ({
  default: (await import('./EndCoverDialog')).EndCoverDialog,
}));

export function CoverNotices(): ReactNode {
  const { t } = useTranslation('staff');
  const { formatDate } = useFormat();
  const { member, providedCovers } = useOwnCovers();
  const [isEnding, setIsEnding] = useState(false);

  return (
    <>
      {member.cover && (
        <Banner
          tone="primary"
          icon={CalendarClock}
          actions={
            <Button variant="default" onClick={() => setIsEnding(true)}>
              {t('cover.end.action')}
            </Button>
          }
        >
          {t('cover.ownNotice', {
            name: member.cover.successor.name,
            date: formatDate(member.cover.endDate, 'weekday'),
          })}
        </Banner>
      )}
      {providedCovers.map(({ professional, endDate }) => (
        <Banner key={professional.id} tone="primary" icon={CalendarClock}>
          {t('cover.providedNotice', {
            name: professional.name,
            date: formatDate(endDate, 'weekday'),
          })}
        </Banner>
      ))}
      <Suspense>
        {isEnding && <EndCoverDialog member={member} onClose={() => setIsEnding(false)} />}
      </Suspense>
    </>
  );
}
