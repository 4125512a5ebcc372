import { Button, Center, VisuallyHidden } from '@mantine/core';
import { Compass, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState, usePageTitle } from '../shared/ui';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  usePageTitle(t('states.pageNotFound'));

  return (
    <Center mih="70dvh">
      <VisuallyHidden component="h1">{t('states.unavailable')}</VisuallyHidden>
      <EmptyState
        icon={Compass}
        title={t('states.pageNotFound')}
        description={t('states.pageNotFoundDetail')}
        action={
          <Button component={Link} to="/">
            {t('states.goHome')}
          </Button>
        }
      />
    </Center>
  );
}

export function RouteErrorPage(): ReactNode {
  const { t } = useTranslation();

  return (
    <Center mih="70dvh" role="alert">
      <VisuallyHidden component="h1">{t('states.unavailable')}</VisuallyHidden>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('states.pageFailed')}
        description={t('states.pageFailedDetail')}
        action={<Button onClick={() => location.reload()}>{t('actions.reload')}</Button>}
      />
    </Center>
  );
}
