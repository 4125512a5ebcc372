import { Button, Stack, Text } from '@mantine/core';
import { DELETION_DEADLINE_DAYS, joinTextParts } from '@senda/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Eye } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { api, queryKeys } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { reloadAccount } from '../../shared/session';
import { EmptyState, PersonSummary, QueryState, SectionCard } from '../../shared/ui';
import { PasswordConfirmModal } from '../deletion/PasswordConfirmModal';
import { ShowMoreButton } from './ShowMoreButton';
import { usePatientRecord } from './usePatientRecord';

function AccessLogCard(): ReactNode {
  const { t } = useTranslation(['patientRecord', 'common']);
  const { patient } = usePatientRecord();
  const { formatDayTime } = useFormat(patient.timeZone);
  const query = useInfiniteQuery({
    queryKey: queryKeys.patient(patient.id, 'accessLog'),
    queryFn: ({ pageParam }) =>
      api.get('/patient-record/access-log', { query: { before: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: page => page.nextBefore,
    select: data => data.pages.flatMap(page => page.items),
  });

  return (
    <SectionCard title={t('accessLog.title')} description={t('accessLog.description')}>
      <QueryState query={query} empty={<EmptyState icon={Eye} title={t('accessLog.empty')} />}>
        {items => (
          <Stack gap="sm">
            {items.map(({ professionalName, role, lastAccessAt, hasChanges }) => (
              <PersonSummary
                key={lastAccessAt + professionalName}
                name={professionalName}
                detail={joinTextParts([
                  t(`common:roles.${role}`),
                  formatDayTime(lastAccessAt),
                  hasChanges && t('accessLog.hasChanges'),
                ])}
              />
            ))}
          </Stack>
        )}
      </QueryState>
      <ShowMoreButton query={query} />
    </SectionCard>
  );
}

function DeletionCard(): ReactNode {
  const { t } = useTranslation('deletion');
  const [isConfirming, setIsConfirming] = useState(false);

  async function requestDeletion(password: string): Promise<void> {
    await api.post('/deletion-requests', { body: { password } });
    await reloadAccount();
  }

  return (
    <SectionCard title={t('request.title')} description={t('request.summary')}>
      <Button color="danger" variant="light" onClick={() => setIsConfirming(true)}>
        {t('request.open')}
      </Button>
      {isConfirming && (
        <PasswordConfirmModal
          title={t('request.open')}
          submitLabel={t('request.submit')}
          onConfirm={requestDeletion}
          onClose={() => setIsConfirming(false)}
        >
          <Text>{t('request.lock')}</Text>
          <Text>{t('request.erasure', { dayCount: DELETION_DEADLINE_DAYS })}</Text>
          <Text fw={600}>{t('request.treatment')}</Text>
        </PasswordConfirmModal>
      )}
    </SectionCard>
  );
}

export function PrivacyTab(): ReactNode {
  return usePatientRecord().isReadOnly ? (
    <>
      <AccessLogCard />
      <DeletionCard />
    </>
  ) : (
    <Navigate to=".." replace />
  );
}
