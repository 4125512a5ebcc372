import { spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QuestionStep } from '../../features/symptoms/useWizardSteps';
import { useFormatter } from '../../shared/localisation';
import { Button, OptionCard, Screen, StackHeader, StepProgress } from '../../shared/ui';
import { GetHelpButton } from './GetHelpButton';
import { StepHeading } from './StepHeading';

interface QuestionPageProps {
  step: QuestionStep;
  onSelect: (optionId: string) => void;
  onContinue: () => unknown;
}

export function QuestionPage({ step, onSelect, onContinue }: QuestionPageProps): ReactElement {
  const { t } = useTranslation(['symptoms', 'common']);
  const { localizeText } = useFormatter();
  const { protocol, question, selectedOptionId } = step;
  const questionLabel = t('wizard.questionNumber', { number: step.questionNumber });
  return (
    <Screen
      header={<StackHeader title={localizeText(protocol.body.title)} />}
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={selectedOptionId === null}
          onPress={onContinue}
        />
      }
    >
      <StepProgress progress={step.progress} label={questionLabel} />
      <StepHeading
        title={localizeText(question.text)}
        hint={localizeText(question.hint) || t('wizard.defaultHint')}
      />
      <View role="radiogroup" aria-label={localizeText(question.text)} style={styles.options}>
        {question.options.map(option => (
          <OptionCard
            key={option.id}
            title={localizeText(option.label)}
            description={localizeText(option.hint)}
            isSelected={option.id === selectedOptionId}
            onPress={() => onSelect(option.id)}
          />
        ))}
      </View>
      <View style={styles.help}>
        <GetHelpButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  help: { marginTop: 'auto' },
  options: { gap: spacing.gap },
});
