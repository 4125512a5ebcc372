import { Button, Group, Table, Text } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import { DAY_MS, joinTextParts } from '@senda/domain';
import { CircleAlert, TriangleAlert } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../shared/api';
import { preventLineBreaks, useFormat, useNow } from '../../shared/format';
import { Banner, PersonSummary, StatusBadge } from '../../shared/ui';
import { PasswordConfirmModal } from './PasswordConfirmModal';

const DEADLINE_WARNING_MS = 7 * DAY_MS;

function Deadline({ deadlineAt }: { deadlineAt: string }): ReactNode {
  const { t } = useTranslation('deletion');
  const { formatDate, formatRelative } = useFormat();
  const remainingMs = Date.parse(deadlineAt) - useNow().getTime();

  return (
    <Group gap="4px 8px">
      {formatDate(deadlineAt)}
      {remainingMs < 0 ? (
        <StatusBadge tone="danger">{t('queue.overdue')}</StatusBadge>
      ) : (
        <StatusBadge tone={remainingMs < DEADLINE_WARNING_MS ? 'warning' : 'neutral'}>
          {formatRelative(deadlineAt)}
        </StatusBadge>
      )}
    </Group>
  );
}

export function PendingRequestRow({ request }: { request: Schemas['DeletionRequest'] }): ReactNode {
  const { t } = useTranslation('deletion');
  const { formatDate } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const { patient, openRedAlertCount, openAmberAlertCount } = request;
  const hadOpenAlerts = openRedAlertCount + openAmberAlertCount > 0;

  if (patient === null) {
    return null;
  }
  const summary = (
    <PersonSummary
      name={patient.name}
      detail={joinTextParts([patient.recordNumber, preventLineBreaks(patient.phone)])}
    />
  );
  return (
    <Table.Tr>
      <Table.Td>{summary}</Table.Td>
      <Table.Td>{preventLineBreaks(formatDate(request.requestedAt))}</Table.Td>
      <Table.Td>
        <Deadline deadlineAt={request.deadlineAt} />
      </Table.Td>
      <Table.Td>
        <Group gap={4}>
          {openRedAlertCount > 0 && (
            <StatusBadge tone="danger" icon={TriangleAlert}>
              {t('queue.redAlerts', { count: openRedAlertCount })}
            </StatusBadge>
          )}
          {openAmberAlertCount > 0 && (
            <StatusBadge tone="warning" icon={CircleAlert}>
              {t('queue.amberAlerts', { count: openAmberAlertCount })}
            </StatusBadge>
          )}
          {!hadOpenAlerts && <Text c="dimmed">{t('queue.noAlerts')}</Text>}
        </Group>
      </Table.Td>
      <Table.Td>
        <Button color="danger" variant="light" onClick={() => setIsConfirming(true)}>
          {t('confirm.open')}
        </Button>
        {isConfirming && (
          <PasswordConfirmModal
            title={t('confirm.title')}
            submitLabel={t('confirm.submit')}
            successMessage={t('confirm.success')}
            onConfirm={password =>
              api.post('/deletion-requests/{requestId}/confirm', {
                params: { requestId: request.id },
                body: { password },
              })
            }
            onClose={() => setIsConfirming(false)}
          >
            {summary}
            {hadOpenAlerts && <Banner tone="warning">{t('confirm.alertWarning')}</Banner>}
            <Text>{t('confirm.description')}</Text>
          </PasswordConfirmModal>
        )}
      </Table.Td>
    </Table.Tr>
  );
}
