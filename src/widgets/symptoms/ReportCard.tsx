import { ACTION_TONES, type SymptomReport } from '@senda/domain';
import { spacing } from '@senda/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import { Card, Icon, IconCircle, Text } from '../../shared/ui';
import { ReportBadges } from './ReportBadges';
import { SYMPTOM_ICONS } from './symptomAppearance';

interface ReportCardProps {
  report: SymptomReport;
  onPress: () => void;
}

export function ReportCard({ report, onPress }: ReportCardProps): ReactElement {
  const { localizeText, formatDateTime } = useFormatter();
  const isRetracted = report.retractedAt !== null;
  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <IconCircle
          icon={SYMPTOM_ICONS[report.icon]}
          tone={isRetracted ? 'neutral' : ACTION_TONES[report.action]}
          size={48}
        />
        <View style={styles.fill}>
          <Text variant="bodyStrong" style={isRetracted && styles.retracted}>
            {localizeText(report.title)}
          </Text>
          <Text variant="secondary" color="textMuted">
            {formatDateTime(report.createdAt)}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="textMuted" />
      </View>
      <ReportBadges report={report} />
      {report.teamNote !== null && (
        <View style={styles.note}>
          <Icon icon={MessageSquareText} color="accent" size={18} />
          <Text variant="secondary" numberOfLines={2} style={styles.fill}>
            {report.teamNote}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  retracted: { textDecorationLine: 'line-through' },
  note: { flexDirection: 'row', gap: spacing.sm },
});
