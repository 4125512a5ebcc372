import type { SymptomReport } from '@senda/domain';
import { spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import { ListCard, Text } from '../../shared/ui';

export function AnswersCard({ report }: { report: SymptomReport }): ReactElement {
  const { t } = useTranslation('symptoms');
  const { localizeText } = useFormatter();
  return (
    <ListCard>
      {report.answers.map(answer => (
        <View key={answer.questionId} accessible style={styles.row}>
          <Text variant="secondary" color="textMuted">
            {localizeText(answer.question)}
          </Text>
          <Text variant="bodyStrong" color={answer.isRedFlag ? 'danger' : 'text'}>
            {localizeText(answer.label)}
          </Text>
          {answer.deniedRedFlags.length > 0 && (
            <Text variant="caption" color="textMuted">
              {t('report.deniedRedFlags', {
                signs: answer.deniedRedFlags.map(localizeText).join(' · '),
              })}
            </Text>
          )}
        </View>
      ))}
      {report.note !== '' && (
        <View accessible style={styles.row}>
          <Text variant="secondary" color="textMuted">
            {t('report.note')}
          </Text>
          <Text>{report.note}</Text>
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: spacing.md },
});
