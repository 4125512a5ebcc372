import { Anchor, Group, Stack, Text } from '@mantine/core';
import { CircleAlert, CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getToneColor } from '../theme';
import { SectionCard } from '../ui';

const MAX_SHOWN_ISSUE_COUNT = 6;

export interface DescribedIssue {
  path: string;
  message: string;
  location: string | undefined;
}

interface IssueListProps {
  issues: DescribedIssue[];
  onSelect: (path: string) => void;
}

export function IssueList({ issues, onSelect }: IssueListProps): ReactNode {
  const { t } = useTranslation();

  if (issues.length === 0) {
    return (
      <SectionCard py="md">
        <Group gap="sm" wrap="nowrap">
          <CircleCheck size={22} color={getToneColor('success')} />
          <Text fw={600}>{t('content.noIssues')}</Text>
        </Group>
      </SectionCard>
    );
  }
  return (
    <SectionCard title={t('content.issues', { count: issues.length })}>
      <Stack component="ul" gap="sm" m={0} p={0}>
        {issues.slice(0, MAX_SHOWN_ISSUE_COUNT).map(({ path, message, location }) => (
          <Group component="li" key={path + message} gap="xs" wrap="nowrap" align="flex-start">
            <CircleAlert size={18} color={getToneColor('warning')} />
            <Anchor
              component="button"
              type="button"
              c="inherit"
              ta="start"
              onClick={() => onSelect(path)}
            >
              {location && <strong>{location}: </strong>}
              {message}
            </Anchor>
          </Group>
        ))}
      </Stack>
      {issues.length > MAX_SHOWN_ISSUE_COUNT && (
        <Text c="dimmed" mt="sm">
          {t('content.moreIssues', { count: issues.length - MAX_SHOWN_ISSUE_COUNT })}
        </Text>
      )}
    </SectionCard>
  );
}
