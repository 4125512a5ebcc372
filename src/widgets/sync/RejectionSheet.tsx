import { spacing } from '@senda/theme';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecordQuery } from '../../features/sync/hooks';
import type { QueueEntry } from '../../features/sync/operationTable';
import { queryOperationSubject, useRejections } from '../../features/sync/rejections';
import { useErrorMessage, useFormatter } from '../../shared/localisation';
import { Banner, Button, Sheet, Text, useToast } from '../../shared/ui';
import { CallTeamButton } from '../symptoms/CallTeamButton';

function RejectedEntry({ entry: { operation, errorCode } }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation('sync');
  const { formatDateTime, language } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const { data: subject } = useRecordQuery(['operationSubject', operation.id, language], store =>
    queryOperationSubject(store, operation, language),
  );
  const isIntake = operation.type === 'dose.confirm' || operation.type === 'dose.logAsNeeded';
  return (
    <Banner tone="warning" icon={CloudAlert}>
      <View accessible style={styles.text}>
        {Boolean(subject) && (
          <Text variant="bodyStrong" numberOfLines={3}>
            {subject}
          </Text>
        )}
        <Text variant="secondaryMedium">
          {t(`operations.${operation.type}`)} · {formatDateTime(operation.occurredAt)}
        </Text>
        <Text variant="secondary">{getErrorMessage(errorCode)}</Text>
        {isIntake && <Text variant="secondaryStrong">{t('rejection.intakeWarning')}</Text>}
      </View>
    </Banner>
  );
}

/** Tells the patient which of their entries the server refused. It returns until it is closed. */
export function RejectionSheet(): ReactElement {
  const { t } = useTranslation('sync');
  const { showErrorToast } = useToast();
  const { entries, acknowledgeAll } = useRejections();
  const count = Math.max(entries.length, 1);
  return (
    <Sheet
      isOpen={entries.length > 0}
      title={t('rejection.title', { count })}
      onClose={() => void acknowledgeAll().catch(showErrorToast)}
    >
      <Text color="textMuted">{t('rejection.message', { count })}</Text>
      {entries.map(entry => (
        <RejectedEntry key={entry.operation.id} entry={entry} />
      ))}
      <Button label={t('rejection.acknowledge')} onPress={acknowledgeAll} />
      <CallTeamButton variant="secondary" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xxs },
});
