import { Box, Button, Stack, Text } from '@mantine/core';
import { ACTION_TONES, type SymptomReport } from '@senda/domain';
import { useQuery } from '@tanstack/react-query';
import { ChevronLeft, ClipboardPlus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import { api, queryKeys } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { useUrlState } from '../../shared/routing';
import { EmptyState, IconCircle, Pager, QueryState, SectionCard } from '../../shared/ui';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { ReportBadges } from './ReportBadges';
import { ReportView } from './ReportView';
import { SYMPTOM_ICONS } from './symptomAppearance';
import classes from './SymptomsTab.module.css';

const PAGE_SIZE = 12;

function ReportLink({
  report,
  isSelected,
}: {
  report: SymptomReport;
  isSelected: boolean;
}): ReactNode {
  const { t } = useTranslation('symptoms');
  const { localize, formatDayTime } = useFormat(usePatientRecord().patient.timeZone);
  const [searchParams] = useSearchParams();
  const search = new URLSearchParams({ ...Object.fromEntries(searchParams), reportId: report.id });
  const count = report.attachmentIds.length;

  return (
    <Link
      to={{ search: search.toString() }}
      aria-current={isSelected}
      className={classes.reportLink}
    >
      <IconCircle icon={SYMPTOM_ICONS[report.icon]} tone={ACTION_TONES[report.action]} size={40} />
      <Box miw={0}>
        <Text fw={600} td={report.retractedAt ? 'line-through' : undefined}>
          {localize(report.title)}
        </Text>
        <Text size="xs" c="dimmed" mb={6}>
          {formatDayTime(report.createdAt)}
          {count > 0 && ` · ${t('list.attachmentCount', { count })}`}
        </Text>
        <ReportBadges report={report} />
      </Box>
    </Link>
  );
}

export function SymptomsTab(): ReactNode {
  const { t } = useTranslation('symptoms');
  const { patient, period } = usePatientRecord();
  const url = useUrlState();
  const query = {
    from: period.from,
    to: period.to,
    limit: PAGE_SIZE,
    offset: (url.page - 1) * PAGE_SIZE,
  };
  const reportsQuery = useQuery({
    queryKey: queryKeys.patient(patient.id, 'symptomReports', query),
    queryFn: ({ signal }) =>
      api.get('/patients/{patientId}/symptom-reports', {
        params: { patientId: patient.id },
        query,
        signal,
      }),
  });
  // Chosen once, so that an arriving report does not replace the one being read or answered.
  const [defaultReportId, setDefaultReportId] = useState<string>();
  const newestReport = reportsQuery.data?.items[0];
  if (defaultReportId === undefined && newestReport) {
    setDefaultReportId(newestReport.id);
  }
  const requestedReportId = url.getText('reportId');
  const reportId = requestedReportId || defaultReportId;

  const list = (
    <SectionCard p="xs" className={classes.list}>
      <QueryState
        query={reportsQuery}
        isEmpty={({ totalCount }) => totalCount === 0}
        empty={
          <EmptyState
            icon={ClipboardPlus}
            title={t('list.empty')}
            description={t('list.emptyDetail')}
          />
        }
      >
        {({ items, totalCount }) => (
          <>
            <Stack component="nav" aria-label={t('list.title')} gap={2}>
              {items.map(report => (
                <ReportLink key={report.id} report={report} isSelected={report.id === reportId} />
              ))}
            </Stack>
            <Pager
              page={url.page}
              hasNextPage={url.page * PAGE_SIZE < totalCount}
              onChange={url.setPage}
            />
          </>
        )}
      </QueryState>
    </SectionCard>
  );
  if (!reportId) {
    return list;
  }
  return (
    <div className={classes.layout} data-has-selection={requestedReportId !== ''}>
      {list}
      <div className={classes.report}>
        <Button
          hiddenFrom="lg"
          variant="default"
          mb="md"
          leftSection={<ChevronLeft size={18} />}
          onClick={() => url.update({ reportId: '' })}
        >
          {t('report.back')}
        </Button>
        <ReportView key={reportId} reportId={reportId} />
      </div>
    </div>
  );
}
