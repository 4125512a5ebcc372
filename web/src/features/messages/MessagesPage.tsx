import { ActionIcon, Box, Button, Group } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { ChevronLeft, FolderHeart, MessagesSquare } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { api, queryKeys } from '../../shared/api';
import { EmptyState, PageHeader, PersonSummary, QueryState, SectionCard } from '../../shared/ui';
import classes from './MessagesPage.module.css';
import { Thread, ThreadSkeleton } from './Thread';
import { ThreadList } from './ThreadList';

function SelectedThread({ patientId }: { patientId: string }): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  const query = useQuery({
    queryKey: queryKeys.patient(patientId, 'details'),
    queryFn: () => api.get('/patients/{patientId}', { params: { patientId } }),
  });

  return (
    <QueryState query={query} skeleton={<ThreadSkeleton />}>
      {patient => (
        <>
          <Group gap="sm" wrap="nowrap">
            <ActionIcon
              component={Link}
              to="/messages"
              variant="default"
              size={40}
              hiddenFrom="md"
              aria-label={t('common:actions.back')}
            >
              <ChevronLeft size={20} />
            </ActionIcon>
            <Box flex={1} miw={0}>
              <PersonSummary
                name={patient.name}
                detail={[
                  t('recordNumber', { recordNumber: patient.recordNumber }),
                  patient.diagnosis,
                  patient.phone,
                ]
                  .filter(Boolean)
                  .join(' · ')}
              />
            </Box>
            <Button
              component={Link}
              to={`/patients/${patient.id}`}
              variant="default"
              leftSection={<FolderHeart size={18} />}
            >
              {t('openRecord')}
            </Button>
          </Group>
          <Thread key={patient.id} patient={patient} />
        </>
      )}
    </QueryState>
  );
}

export function MessagesPage(): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  const { patientId } = useParams();

  return (
    <>
      <PageHeader title={t('common:navigation.messages')} />
      <div className={classes.panes} data-has-selection={patientId !== undefined}>
        <SectionCard p="sm" className={classes.listPane}>
          <ThreadList />
        </SectionCard>
        <SectionCard p="md" className={classes.threadPane}>
          {patientId ? (
            <SelectedThread patientId={patientId} />
          ) : (
            <Box my="auto">
              <EmptyState
                icon={MessagesSquare}
                title={t('noSelection.title')}
                description={t('noSelection.description')}
              />
            </Box>
          )}
        </SectionCard>
      </div>
    </>
  );
}
