import { useIsFocused, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import type { QuestionnaireStep } from '../../features/questionnaires/useQuestionnaireFlow';
import { useFormatter } from '../../shared/localisation';
import { Button, IconButton, Screen, StackHeader, StepProgress, useToast } from '../../shared/ui';
import { GetHelpButton } from '../symptoms/GetHelpButton';
import { StepHeading } from '../symptoms/StepHeading';
import { AnswerField } from './AnswerField';

interface QuestionnaireItemPageProps {
  title: string;
  step: QuestionnaireStep;
}

export function QuestionnaireItemPage({ title, step }: QuestionnaireItemPageProps): ReactElement {
  const { t } = useTranslation(['questionnaires', 'common']);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { localizeText } = useFormatter();
  const { showToast } = useToast();
  const { item, itemNumber, itemCount, showPrevious } = step;
  const position = t('question.position', { itemNumber, itemCount });

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      showPrevious();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, showPrevious]);

  function leaveQuestionnaire(): void {
    showToast({ message: t('question.draftSaved') });
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          onBack={showPrevious}
          actions={
            <IconButton
              icon={X}
              label={t('question.finishLater')}
              variant="plain"
              onPress={leaveQuestionnaire}
            />
          }
        />
      }
      footer={
        <>
          {/* With the keyboard open, a second button would cover the field on a small phone. */}
          {item.kind !== 'number' && <GetHelpButton />}
          <Button
            label={t(itemNumber === itemCount ? 'question.finish' : 'common:actions.continue')}
            isDisabled={!step.isAnswerValid}
            onPress={step.confirmAnswer}
          />
        </>
      }
    >
      <StepProgress progress={itemNumber / itemCount} label={position} />
      <StepHeading title={localizeText(item.text)} hint={t(`question.hints.${item.kind}`)} />
      <AnswerField step={step} />
    </Screen>
  );
}
