import { formatScore, formatScoreOutOf } from '@senda/domain';
import { Group, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { SectionCard } from '../../shared/ui';
import { TrendChart } from '../measurements/TrendChart';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { ResponseBadge } from './ResponseBadge';
import type { ScoreSeries } from './scoreSeries';

export function ScoreCard({ latest, responses }: ScoreSeries): ReactNode {
  const { t } = useTranslation('questionnaires');
  const { patient, period } = usePatientRecord();
  const { language, localize, formatDay } = useFormat(patient.timeZone);
  const { questionnaireKey: key, questionnaireVersion: version, maxScore, bandLabel } = latest;
  const { data: content } = useQuery({
    queryKey: queryKeys.content('published', 'questionnaire', key, version),
    queryFn: () =>
      api.get('/published-content/questionnaire/{key}', { params: { key }, query: { version } }),
  });
  const facts = [
    t('responseCount', { count: responses.length }),
    content && t(content.body.isHigherScoreBetter ? 'higherIsBetter' : 'lowerIsBetter'),
    content?.body.isValidated === false && t('notValidated'),
  ];
  const latestScore = formatScoreOutOf(latest.score, maxScore, language);

  return (
    <SectionCard
      title={localize(latest.title)}
      description={facts.filter(Boolean).join(' · ')}
      actions={<ResponseBadge response={latest} />}
    >
      <Group gap="xs" align="baseline" mb="xs" mt={-6}>
        <Text fz={28} fw={700} lh={1.2}>
          {latestScore}
        </Text>
        <Text c="dimmed">
          {bandLabel && localize(bandLabel)} · {formatDay(latest.completedAt)}
        </Text>
      </Group>
      <TrendChart
        description={t('chartDescription', { title: localize(latest.title), score: latestScore })}
        from={period.from}
        to={period.to}
        timeZone={patient.timeZone}
        height={190}
        valueAxis={{
          min: 0,
          max: maxScore,
          ticks: [...new Set([0, Math.round(maxScore / 2), maxScore])],
        }}
        formatTick={value => formatScore(value, language)}
        points={responses.map(({ completedAt, score, alertLevel }) => ({
          time: Date.parse(completedAt),
          value1: score,
          value2: null,
          level: alertLevel,
          text: formatScoreOutOf(score, maxScore, language),
        }))}
      />
    </SectionCard>
  );
}
