import type { AnsweredItem } from '@senda/domain';
import { spacing } from '@senda/theme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import { Badge, ListCard, Text } from '../../shared/ui';
import { getAlertTone } from '../measurements/alertTone';

export function AnswerList({ answers }: { answers: AnsweredItem[] }): ReactElement {
  const { t } = useTranslation('questionnaires');
  const { localizeText } = useFormatter();
  return (
    <ListCard>
      {answers.map(({ itemId, question, answer, alertLevel }) => (
        <View key={itemId} accessible style={styles.row}>
          <Text variant="secondary" color="textMuted">
            {localizeText(question)}
          </Text>
          <View style={styles.answer}>
            <Text variant="bodyStrong" style={styles.answerText}>
              {localizeText(answer)}
            </Text>
            {alertLevel && (
              <Badge
                label={t(`levels.${alertLevel}`)}
                tone={getAlertTone(alertLevel)}
                icon={TriangleAlert}
              />
            )}
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: spacing.md },
  answer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  answerText: { flexShrink: 1 },
});
