import { spacing } from '@senda/theme';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '../../features/professional/alerts';
import { useFormatter } from '../../shared/localisation';
import { useNow } from '../../shared/services';
import { Badge, IconCircle, Text } from '../../shared/ui';
import { ALERT_APPEARANCES } from './alertAppearance';

interface AlertSummaryProps {
  alert: Alert;
  hasPatientName?: boolean;
}

export function AlertSummary({ alert, hasPatientName = false }: AlertSummaryProps): ReactElement {
  const { t } = useTranslation('professional');
  const { localizeText, formatDateTime, formatDuration } = useFormatter();
  const remainingMs = Date.parse(alert.dueAt) - useNow().getTime();
  const isOverdue = remainingMs < 0;
  const { tone, icon } = ALERT_APPEARANCES[alert.level];
  return (
    <>
      <View style={styles.row}>
        <IconCircle icon={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="captionStrong" color={tone}>
            {t(`alerts.levels.${alert.level}`)} · {formatDateTime(alert.raisedAt)}
          </Text>
          <Text variant="bodyStrong">{localizeText(alert.title)}</Text>
          {hasPatientName && <Text color="textMuted">{alert.patient.name}</Text>}
        </View>
      </View>
      <View style={styles.badges}>
        <Badge
          icon={Clock}
          tone={isOverdue ? 'danger' : 'neutral'}
          label={t(isOverdue ? 'alerts.overdueBy' : 'alerts.dueIn', {
            duration: formatDuration(Math.abs(remainingMs)),
          })}
        />
        <Badge
          icon={User}
          tone={alert.assignee ? 'primary' : 'neutral'}
          label={alert.assignee?.name ?? t('alerts.filters.none')}
        />
        {alert.occurrences.every(({ retractedAt }) => retractedAt !== null) && (
          <Badge icon={Undo2} label={t('alerts.retracted')} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
