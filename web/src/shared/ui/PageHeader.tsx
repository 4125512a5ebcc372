import { ActionIcon, Box, Group, Text, Title } from '@mantine/core';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { usePageTitle } from './usePageTitle';

interface PageHeaderProps {
  title: string;
  /** Replaces `title` in the browser's tab and history, which must not hold a patient's name. */
  documentTitle?: string;
  badges?: ReactNode;
  description?: ReactNode;
  backTo?: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function PageHeader({
  title,
  documentTitle,
  badges,
  description,
  backTo,
  leading,
  actions,
}: PageHeaderProps): ReactNode {
  const { t } = useTranslation();
  usePageTitle(documentTitle ?? title);

  return (
    <Group justify="space-between" gap="sm" mih={44}>
      <Group gap="sm" wrap="nowrap" flex={leading ? '1 1 28rem' : '1 1 10rem'} miw={0}>
        {backTo && (
          <ActionIcon
            component={Link}
            to={backTo}
            variant="default"
            size={40}
            aria-label={t('actions.back')}
          >
            <ChevronLeft size={20} />
          </ActionIcon>
        )}
        {leading}
        <Box miw={0}>
          <Group gap="2px 12px">
            <Title order={1} miw={0}>
              {title}
            </Title>
            {badges}
          </Group>
          {description && (
            <Text component="div" c="dimmed">
              {description}
            </Text>
          )}
        </Box>
      </Group>
      {actions && <Group gap="sm">{actions}</Group>}
    </Group>
  );
}
