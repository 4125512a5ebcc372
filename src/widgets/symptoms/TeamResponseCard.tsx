import type { SymptomReport } from '@senda/domain';
import { spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import { Avatar, Banner, Card, Text } from '../../shared/ui';

/** Renders nothing until a professional has reviewed the report. */
export function TeamResponseCard({ report }: { report: SymptomReport }): ReactElement | null {
  const { t } = useTranslation('symptoms');
  const { localizeText, formatDateTime, formatList } = useFormatter();
  const name = report.closedByName ?? report.reviewedByName;
  const respondedAt = report.closedAt ?? report.reviewedAt;
  if (name === null || respondedAt === null) {
    return null;
  }
  const decision = report.stopRuleDecision;
  const drugNames = formatList(report.stopRules.map(rule => localizeText(rule.drugName)));
  return (
    <Card>
      <View style={styles.header}>
        <Avatar name={name} />
        <View style={styles.titles}>
          <Text variant="bodyStrong">
            {t(report.closedAt ? 'report.closedBy' : 'report.reviewedBy', { name })}
          </Text>
          <Text variant="secondary" color="textMuted">
            {formatDateTime(respondedAt)}
          </Text>
        </View>
      </View>
      {report.teamNote !== null && <Text>{report.teamNote}</Text>}
      {decision && (
        <Banner
          tone={decision === 'hold' ? 'warning' : 'success'}
          title={t(`report.decisions.${decision}`, { drugNames })}
          message={t('report.currentTreatment')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
