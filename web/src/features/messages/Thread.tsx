import { Button, Skeleton, Stack } from '@mantine/core';
import { createThreadRows } from '@senda/domain';
import { MessageCircle } from 'lucide-react';
import { Fragment, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { useCentre, useIsPatientViewer } from '../../shared/session';
import { Banner, EmptyState, QueryState } from '../../shared/ui';
import type { RecordPatient } from '../patientRecord/usePatientRecord';
import { MessageBubble } from './MessageBubble';
import { MessageComposer } from './MessageComposer';
import classes from './Thread.module.css';
import { useMessageOutbox } from './useMessageOutbox';
import { useThread } from './useThread';

export function ThreadSkeleton(): ReactNode {
  return (
    <Stack gap="sm" py="md">
      <Skeleton width="55%" height={76} radius={20} />
      <Skeleton width="40%" height={56} radius={20} ml="auto" />
      <Skeleton width="48%" height={56} radius={20} />
    </Stack>
  );
}

/** Warns a professional that a message is unlikely to be read soon. */
function ReachabilityBanner({ patient }: { patient: RecordPatient }): ReactNode {
  const { t } = useTranslation('messages');
  if (patient.isActivated && !patient.isSyncOverdue) {
    return null;
  }
  return (
    <Banner tone="warning">
      {t(patient.isActivated ? 'reachability.syncOverdue' : 'reachability.notActivated')}{' '}
      {patient.phone !== '' && t('reachability.phone', { phone: patient.phone })}
    </Banner>
  );
}

/** Give it `key={patient.id}`, so that a draft never carries over to another patient. */
export function Thread({ patient }: { patient: RecordPatient }): ReactNode {
  const { t } = useTranslation('messages');
  const { timeZone } = useCentre();
  const { formatDay } = useFormat();
  const isPatientViewer = useIsPatientViewer();
  const outbox = useMessageOutbox();
  const { query, entries, isLoadingOlder, loadOlder } = useThread(patient.id);
  const scrollerRef = useRef<HTMLDivElement>(null);
  const emptyState = (
    <EmptyState
      icon={MessageCircle}
      title={t('empty.title')}
      description={t(isPatientViewer ? 'empty.patient' : 'empty.team')}
    />
  );

  return (
    <div className={classes.thread}>
      {!isPatientViewer && <ReachabilityBanner patient={patient} />}
      <div
        ref={scrollerRef}
        role="log"
        aria-label={t('conversation')}
        tabIndex={0}
        className={classes.scroller}
      >
        <div className={classes.messages} data-empty={entries.length === 0}>
          <QueryState
            query={query}
            skeleton={<ThreadSkeleton />}
            empty={emptyState}
            isEmpty={() => entries.length === 0}
          >
            {({ hasOlder }) => (
              <>
                {hasOlder && (
                  <Button
                    variant="default"
                    size="xs"
                    mx="auto"
                    mt="md"
                    loading={isLoadingOlder}
                    onClick={loadOlder}
                  >
                    {t('showEarlier')}
                  </Button>
                )}
                {createThreadRows(entries, timeZone).map(row => (
                  <Fragment key={row.message.id}>
                    {row.separatorDate !== null && (
                      <div className={classes.separator}>{formatDay(row.separatorDate)}</div>
                    )}
                    <MessageBubble
                      row={row}
                      onRetry={() => outbox.addMessage(row.message)}
                      onDiscard={() => outbox.discardMessage(row.message.id)}
                    />
                  </Fragment>
                ))}
              </>
            )}
          </QueryState>
        </div>
      </div>
      {isPatientViewer ? (
        <Banner tone="neutral">{t('writeInApp')}</Banner>
      ) : (
        <MessageComposer
          patientId={patient.id}
          patientName={patient.name}
          onSent={() => scrollerRef.current?.scrollTo({ top: 0 })}
        />
      )}
    </div>
  );
}
