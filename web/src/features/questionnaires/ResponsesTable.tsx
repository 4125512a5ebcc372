import { formatScoreOutOf, type QuestionnaireResponse } from '@senda/domain';
import { Anchor, Group, Table } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import { useFormat } from '../../shared/format';
import { DataTable, LinkRow, Pager, SectionCard } from '../../shared/ui';
import { usePagedRows } from '../measurements/usePagedRows';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { ResponseBadge } from './ResponseBadge';

export function ResponsesTable({ responses }: { responses: QuestionnaireResponse[] }): ReactNode {
  const { t } = useTranslation('questionnaires');
  const { language, localize, formatDayTime } = useFormat(usePatientRecord().patient.timeZone);
  const [searchParams] = useSearchParams();
  const { rows, pagerProps } = usePagedRows(responses);

  return (
    <SectionCard title={t('table.title')}>
      <DataTable
        isStackedOnPhone
        label={t('table.title')}
        columns={[
          t('table.completedAt'),
          t('table.questionnaire'),
          t('table.score'),
          t('table.result'),
        ]}
      >
        {rows.map(response => {
          const { id, completedAt, title, score, maxScore, bandLabel } = response;
          const link = `?${new URLSearchParams({ ...Object.fromEntries(searchParams), responseId: id })}`;
          return (
            <LinkRow key={id} to={link}>
              <Table.Td>{formatDayTime(completedAt)}</Table.Td>
              <Table.Td>
                <Anchor component={Link} to={link} preventScrollReset fw={600}>
                  {localize(title)}
                </Anchor>
              </Table.Td>
              <Table.Td fw={600}>
                {score === null ? t('noScore') : formatScoreOutOf(score, maxScore, language)}
              </Table.Td>
              <Table.Td>
                <Group gap="xs">
                  {bandLabel ? localize(bandLabel) : t('endedEarly')}
                  <ResponseBadge response={response} />
                </Group>
              </Table.Td>
            </LinkRow>
          );
        })}
      </DataTable>
      <Pager {...pagerProps} />
    </SectionCard>
  );
}
