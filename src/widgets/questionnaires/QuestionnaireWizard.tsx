import { estimateQuestionnaireMinutes } from '@senda/domain';
import { spacing } from '@senda/theme';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QuestionnaireSession } from '../../features/questionnaires/draft';
import { useQuestionnaireFlow } from '../../features/questionnaires/useQuestionnaireFlow';
import { useFormatter } from '../../shared/localisation';
import { Badge, Button, Illustration, Screen, StackHeader, Text } from '../../shared/ui';
import { QuestionnaireItemPage } from './QuestionnaireItemPage';

export function QuestionnaireWizard({ session }: { session: QuestionnaireSession }): ReactElement {
  const { t } = useTranslation('questionnaires');
  const { localizeText } = useFormatter();
  const { step, hasAnswers, resumeQuestionnaire, restartQuestionnaire } =
    useQuestionnaireFlow(session);
  const questionnaire = session.content.body;
  const title = localizeText(questionnaire.title);

  if (step) {
    return <QuestionnaireItemPage key={step.item.id} title={title} step={step} />;
  }
  return (
    <Screen
      header={<StackHeader />}
      footer={
        <>
          <Button
            label={t(hasAnswers ? 'intro.resume' : 'intro.start')}
            onPress={resumeQuestionnaire}
          />
          {hasAnswers && (
            <Button label={t('intro.restart')} variant="secondary" onPress={restartQuestionnaire} />
          )}
        </>
      }
    >
      <View style={styles.introduction}>
        <Illustration icon={ListChecks} tone="accent" />
        <Text variant="title" align="center" isHeading>
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {localizeText(questionnaire.description)}
        </Text>
        <View style={styles.facts}>
          <Badge
            tone="accent"
            icon={ListChecks}
            label={t('questionCount', { count: questionnaire.items.length })}
          />
          <Badge
            tone="primary"
            icon={Clock}
            label={t('minutes', { count: estimateQuestionnaireMinutes(questionnaire) })}
          />
        </View>
      </View>
      {!questionnaire.isValidated && (
        <Text variant="caption" color="textMuted" align="center">
          {t('notValidated')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
