import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, useMatch } from 'react-router';
import { PageHeader, TabLinks } from '../../shared/ui';

/** Heads the two tabs. A deeper route, such as one protocol's editor, brings its own header. */
export function ProtocolsLayout(): ReactNode {
  const { t } = useTranslation();
  const isTabRoute = useMatch('/protocols/:tab') !== null;

  return (
    <>
      {isTabRoute && (
        <>
          <PageHeader title={t('navigation.protocols')} />
          <TabLinks
            label={t('navigation.protocols')}
            tabs={[
              { to: 'symptoms', label: t('protocolTabs.symptoms') },
              { to: 'measurements', label: t('protocolTabs.measurements') },
            ]}
          />
        </>
      )}
      <Outlet />
    </>
  );
}
