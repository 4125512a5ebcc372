import { Divider, Group, Stack, Text } from '@mantine/core';
import { ACTION_TONES, type SymptomReport } from '@senda/domain';
import { useQuery } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { Banner, ListSkeleton, QueryState, SectionCard, StatusBadge } from '../../shared/ui';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { AdviceSummary } from './AdviceSummary';
import { AttachmentComparison } from './AttachmentComparison';
import { ReportHeader } from './ReportHeader';

function AnswerList({ report }: { report: SymptomReport }): ReactNode {
  const { t } = useTranslation('symptoms');
  const { localize } = useFormat();

  return (
    <Stack gap="xs">
      {report.answers.map((answer, index) => (
        <Fragment key={answer.questionId}>
          {index > 0 && <Divider />}
          <Group gap="xs">
            <Stack gap={0} flex="1 1 14rem">
              <Text size="xs" c="dimmed">
                {localize(answer.question)}
              </Text>
              <Text>
                <Text span fw={600}>
                  {localize(answer.label)}
                </Text>
                {localize(answer.hint) && ` · ${localize(answer.hint)}`}
              </Text>
              {answer.deniedRedFlags.length > 0 && (
                <Text size="xs">
                  {t('report.deniedRedFlags', {
                    signs: answer.deniedRedFlags.map(localize).join(' · '),
                  })}
                </Text>
              )}
            </Stack>
            {answer.action !== 'selfcare' && (
              <StatusBadge tone={ACTION_TONES[answer.action]}>
                {answer.isRedFlag ? t('redFlag') : t(`actions.${answer.action}`)}
              </StatusBadge>
            )}
          </Group>
        </Fragment>
      ))}
    </Stack>
  );
}

export function ReportView({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation('symptoms');
  const { language, localize } = useFormat();
  const patientId = usePatientRecord().patient.id;
  const reportQuery = useQuery({
    queryKey: queryKeys.patient(patientId, 'symptomReport', reportId),
    queryFn: ({ signal }) =>
      api.get('/patients/{patientId}/symptom-reports/{reportId}', {
        params: { patientId, reportId },
        signal,
      }),
  });

  return (
    <QueryState
      query={reportQuery}
      skeleton={
        <SectionCard>
          <ListSkeleton />
        </SectionCard>
      }
    >
      {({ report, earlierReports }) => (
        <Stack>
          <ReportHeader report={report} />
          <AttachmentComparison report={report} earlierReports={earlierReports} />
          <SectionCard title={t('report.answers')}>
            <AnswerList report={report} />
          </SectionCard>
          <SectionCard title={t('report.advice')}>
            <Stack gap="xs">
              {report.concurrentSymptom && (
                <Banner
                  tone="danger"
                  title={t('report.concurrentSymptom', {
                    symptom: localize(report.concurrentSymptom.title),
                  })}
                >
                  {localize(report.concurrentSymptom.advice)}
                </Banner>
              )}
              <AdviceSummary evaluation={report} language={language} />
            </Stack>
          </SectionCard>
        </Stack>
      )}
    </QueryState>
  );
}
