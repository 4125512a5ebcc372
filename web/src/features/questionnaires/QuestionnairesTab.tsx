import { Button, Group, Text } from '@mantine/core';
import { CalendarPlus, ListChecks } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useUrlState } from '../../shared/routing';
import { EmptyState, QueryState, SectionCard } from '../../shared/ui';
import { ChartGrid, ChartGridSkeleton } from '../measurements/ChartGrid';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { useQuestionnaireResponses } from './queries';
import { ResponseModal } from './ResponseModal';
import { ResponsesTable } from './ResponsesTable';
import { ScoreCard } from './ScoreCard';
import { groupScoreSeries } from './scoreSeries';

export function QuestionnairesTab(): ReactNode {
  const { t } = useTranslation('questionnaires');
  const { patient, period, isReadOnly } = usePatientRecord();
  const responsesQuery = useQuestionnaireResponses(patient.id, period);
  const url = useUrlState();
  const responseId = url.getText('responseId');

  return (
    <>
      {!isReadOnly && (
        <SectionCard py="md">
          <Group justify="space-between">
            <Text c="dimmed">{t('assignHint')}</Text>
            <Button
              component={Link}
              to={`/patients/${patient.id}/treatment?action=assign&kind=questionnaire`}
              variant="default"
              leftSection={<CalendarPlus size={18} />}
            >
              {t('assign')}
            </Button>
          </Group>
        </SectionCard>
      )}
      <QueryState
        query={responsesQuery}
        skeleton={<ChartGridSkeleton />}
        empty={
          <SectionCard>
            <EmptyState
              icon={ListChecks}
              title={t('emptyTitle')}
              description={t('emptyDescription')}
            />
          </SectionCard>
        }
      >
        {responses => (
          <>
            <ChartGrid>
              {groupScoreSeries(responses).map(series => (
                <ScoreCard key={series.id} {...series} />
              ))}
            </ChartGrid>
            <ResponsesTable responses={responses} />
          </>
        )}
      </QueryState>
      {responseId && (
        <ResponseModal
          responseId={responseId}
          onClose={() => url.update({ responseId: '', page: url.getText('page') })}
        />
      )}
    </>
  );
}
