import { formatScoreOutOf, type QuestionnaireResponse } from '@senda/domain';
import { Divider, Group, Modal, Paper, Stack, Text } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { getToneTint } from '../../shared/theme';
import { QueryState } from '../../shared/ui';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { useQuestionnaireResponse } from './queries';
import { LevelBadge, ResponseBadge } from './ResponseBadge';

export function ResponseSummary({ response }: { response: QuestionnaireResponse }): ReactNode {
  const { t } = useTranslation('questionnaires');
  const { language, localize } = useFormat();
  const { score, maxScore, bandLabel, advice } = response;
  return (
    <Paper bg={getToneTint('neutral')} p="md">
      <Group justify="space-between" gap="xs">
        <Text size="xl" fw={700}>
          {score === null ? t('noScore') : formatScoreOutOf(score, maxScore, language)}
        </Text>
        <ResponseBadge response={response} />
      </Group>
      <Text fw={600}>{bandLabel ? localize(bandLabel) : t('endedEarly')}</Text>
      {advice && <Text mt="xs">{t('adviceShown', { advice: localize(advice) })}</Text>}
    </Paper>
  );
}

interface ResponseModalProps {
  responseId: string;
  onClose: () => void;
}

export function ResponseModal({ responseId, onClose }: ResponseModalProps): ReactNode {
  const { t } = useTranslation(['questionnaires', 'measurements', 'common']);
  const { patient } = usePatientRecord();
  const { localize, formatDateTime } = useFormat(patient.timeZone);
  const responseQuery = useQuestionnaireResponse(patient.id, responseId);

  return (
    <Modal
      opened
      size={600}
      title={responseQuery.data ? localize(responseQuery.data.title) : t('table.questionnaire')}
      closeButtonProps={{ 'aria-label': t('common:actions.close') }}
      onClose={onClose}
    >
      <QueryState query={responseQuery}>
        {response => (
          <Stack gap="sm">
            <Text c="dimmed">
              {formatDateTime(response.completedAt)} ·{' '}
              {t('version', { version: response.questionnaireVersion })}
              {response.isTimeUncertain && ` · ${t('measurements:notes.uncertainTime')}`}
            </Text>
            <ResponseSummary response={response} />
            {response.answers.map(({ itemId, question, answer, alertLevel }, index) => (
              <Fragment key={itemId}>
                {index > 0 && <Divider />}
                <div>
                  <Text c="dimmed">{localize(question)}</Text>
                  <Group gap="xs">
                    <Text fw={600}>{localize(answer)}</Text>
                    <LevelBadge level={alertLevel} />
                  </Group>
                </div>
              </Fragment>
            ))}
          </Stack>
        )}
      </QueryState>
    </Modal>
  );
}
