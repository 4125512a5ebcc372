import { Anchor, Box, Button, Group, Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormat } from '../../shared/format';
import { IconCircle, LinkRow } from '../../shared/ui';
import { AlertAnnotations } from './AlertAnnotations';
import { getAlertSourcePath, LEVEL_APPEARANCES } from './alertAppearance';
import { AssigneeControl } from './AssigneeControl';
import { DueTime } from './DueTime';
import type { Alert } from './queries';

const NO_WRAP = { whiteSpace: 'nowrap' };

interface AlertRowProps {
  alert: Alert;
  /** Moves the due time from its column to the alert's cell. */
  isCompact: boolean;
  onRequestClosure: () => void;
}

function OpenAlertCells({ alert, isCompact, onRequestClosure }: AlertRowProps): ReactNode {
  const { t } = useTranslation('alerts');
  const { formatDayTime } = useFormat();

  return (
    <>
      {!isCompact && (
        <Table.Td style={NO_WRAP}>
          <DueTime dueAt={alert.dueAt} />
          <Text size="xs" c="dimmed">
            {formatDayTime(alert.raisedAt)}
          </Text>
        </Table.Td>
      )}
      <Table.Td w={0}>
        <Group gap="xs" wrap="nowrap" justify="space-between">
          <AssigneeControl alert={alert} />
          <Button
            variant="default"
            flex="none"
            aria-label={t('closure.action')}
            onClick={onRequestClosure}
          >
            {t('closure.shortAction')}
          </Button>
        </Group>
      </Table.Td>
    </>
  );
}

function ClosedAlertCells({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation('alerts');
  const { formatDayTime } = useFormat();

  return (
    <>
      <Table.Td maw={280}>
        <Text fw={600}>{alert.outcome && t(`outcomes.${alert.outcome}`)}</Text>
        <Text size="xs" c="dimmed">
          {alert.closingNote}
        </Text>
      </Table.Td>
      <Table.Td miw={130}>
        <Text>{alert.closedBy?.name}</Text>
        <Text size="xs" c="dimmed" style={NO_WRAP}>
          {alert.closedAt && formatDayTime(alert.closedAt)}
        </Text>
      </Table.Td>
    </>
  );
}

export function AlertRow({ alert, isCompact, onRequestClosure }: AlertRowProps): ReactNode {
  const { t } = useTranslation('alerts');
  const { localize, formatDayTime } = useFormat();
  const { patient } = alert;
  const sourcePath = getAlertSourcePath(alert);

  return (
    <LinkRow to={sourcePath}>
      <Table.Td>
        <Group gap="sm" wrap="nowrap">
          <IconCircle {...LEVEL_APPEARANCES[alert.level]} size={40} />
          <Box>
            <Anchor component={Link} to={sourcePath} c="inherit" fw={600}>
              {localize(alert.title)}
            </Anchor>
            <Text size="xs" c="dimmed">
              {t(`levels.${alert.level}`)}
              {alert.detail && ` · ${localize(alert.detail)}`}
            </Text>
            <AlertAnnotations alert={alert} />
            {isCompact && alert.status === 'open' && (
              <Group gap="0 8px" align="baseline" mt={2}>
                <DueTime dueAt={alert.dueAt} />
                <Text size="xs" c="dimmed">
                  {formatDayTime(alert.raisedAt)}
                </Text>
              </Group>
            )}
          </Box>
        </Group>
      </Table.Td>
      <Table.Td miw={140}>
        <Anchor component={Link} to={`/patients/${patient.id}`} c="inherit" fw={600}>
          {patient.name}
        </Anchor>
        <Text size="xs" c="dimmed" style={NO_WRAP}>
          {patient.phone ? (
            <Anchor href={`tel:${patient.phone.replace(/[^+\d]/g, '')}`} inherit>
              {patient.phone}
            </Anchor>
          ) : (
            t('noPhone')
          )}
        </Text>
      </Table.Td>
      {alert.status === 'open' ? (
        <OpenAlertCells alert={alert} isCompact={isCompact} onRequestClosure={onRequestClosure} />
      ) : (
        <ClosedAlertCells alert={alert} />
      )}
    </LinkRow>
  );
}
