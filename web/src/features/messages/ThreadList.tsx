import { Box, Group, Text } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import { getLocalDate, type Message } from '@senda/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MessageCircle, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, useLocation } from 'react-router';
import { api, queryKeys } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { useUrlState } from '../../shared/routing';
import { useAccount, useCentre } from '../../shared/session';
import {
  CountBadge,
  EmptyState,
  Pager,
  PersonAvatar,
  QueryState,
  SearchInput,
} from '../../shared/ui';
import classes from './MessagesPage.module.css';

const PAGE_SIZE = 30;

function ThreadLink({ thread }: { thread: Schemas['MessageThread'] }): ReactNode {
  const { t } = useTranslation('messages');
  const { formatTime, formatDay, today } = useFormat();
  const { userId } = useAccount();
  const { timeZone } = useCentre();
  const { search } = useLocation();
  const { patientId, patientName, recordNumber, lastMessage, unreadCount } = thread;

  function formatPreview(message: Message): string {
    const text = message.body || t('threads.attachments', { count: message.attachmentIds.length });
    const sender = message.senderUserId === userId ? t('threads.you') : message.senderName;
    return message.senderRole === 'patient' ? text : `${sender}: ${text}`;
  }

  return (
    <NavLink to={{ pathname: `/messages/${patientId}`, search }} className={classes.threadLink}>
      <PersonAvatar name={patientName} />
      <Box flex={1} miw={0}>
        <Group justify="space-between" gap="xs" wrap="nowrap">
          <Text fw={600} truncate>
            {patientName}
          </Text>
          {lastMessage && (
            <Text size="xs" c="dimmed" flex="none">
              {getLocalDate(lastMessage.sentAt, timeZone) === today
                ? formatTime(lastMessage.sentAt)
                : formatDay(lastMessage.sentAt)}
            </Text>
          )}
        </Group>
        <Group justify="space-between" align="flex-start" gap="xs" wrap="nowrap">
          <Text
            size="xs"
            c={unreadCount > 0 ? undefined : 'dimmed'}
            fw={unreadCount > 0 ? 500 : undefined}
            lineClamp={2}
            flex={1}
          >
            {lastMessage ? formatPreview(lastMessage) : t('recordNumber', { recordNumber })}
          </Text>
          <CountBadge
            count={unreadCount}
            tone="primary"
            label={t('unreadCount', { count: unreadCount })}
          />
        </Group>
      </Box>
    </NavLink>
  );
}

export function ThreadList(): ReactNode {
  const { t } = useTranslation('messages');
  const { page, setPage, getText, update } = useUrlState();
  const search = getText('q');
  const query = useQuery({
    queryKey: queryKeys.worklist('messageThreads', search, page),
    queryFn: () =>
      api.get('/message-threads', {
        query: { search, limit: PAGE_SIZE, offset: (page - 1) * PAGE_SIZE },
      }),
    placeholderData: keepPreviousData,
  });
  const emptyKey = search === '' ? 'empty' : 'noMatch';
  const emptyState = (
    <EmptyState
      icon={search === '' ? MessageCircle : SearchX}
      title={t(`threads.${emptyKey}.title`)}
      description={t(`threads.${emptyKey}.description`)}
    />
  );

  return (
    <>
      <SearchInput label={t('threads.search')} value={search} onChange={q => update({ q })} />
      <nav aria-label={t('threads.label')} className={classes.threadLinks}>
        <QueryState
          query={query}
          empty={emptyState}
          isEmpty={({ items }) => items.length === 0 && page === 1}
        >
          {({ items, hasMore }) => (
            <>
              {items.map(thread => (
                <ThreadLink key={thread.patientId} thread={thread} />
              ))}
              <Pager page={page} hasNextPage={hasMore} onChange={setPage} />
            </>
          )}
        </QueryState>
      </nav>
    </>
  );
}
