import { useNavigation } from '@react-navigation/native';
import { createQuestionnaireResponse, isUrgentAnswer, type QuestionnaireItem } from '@senda/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../shared/localisation';
import { useServices } from '../../shared/services';
import { useToast } from '../../shared/ui';
import type { RootNavigation } from '../navigation';
import { useRuntime } from '../runtime/RuntimeContext';
import { parseAnswer, type QuestionnaireDraft, type QuestionnaireSession } from './draft';
import { useSaveDraft } from './hooks';

export interface QuestionnaireStep {
  item: QuestionnaireItem;
  itemNumber: number;
  itemCount: number;
  input: string;
  isAnswerValid: boolean;
  setInput: (input: string) => void;
  /** Submits after the last question or a red answer; otherwise shows the next question. */
  confirmAnswer: () => Promise<void> | void;
  showPrevious: () => void;
}

interface QuestionnaireFlow {
  /** Null on the introduction. */
  step: QuestionnaireStep | null;
  hasAnswers: boolean;
  resumeQuestionnaire: () => void;
  restartQuestionnaire: () => void;
}

export function useQuestionnaireFlow({
  content,
  draft: storedDraft,
}: QuestionnaireSession): QuestionnaireFlow {
  const { t } = useTranslation('questionnaires');
  const navigation = useNavigation<RootNavigation>();
  const runtime = useRuntime();
  const { clock, createUuid, haptics } = useServices();
  const { localizeText } = useFormatter();
  const { showErrorToast } = useToast();
  const saveDraft = useSaveDraft(content.key);
  const [draft, setDraft] = useState(() => storedDraft ?? createDraft());
  const [isStarted, setIsStarted] = useState(false);
  const { items, title } = content.body;
  const { itemIndex, inputs, responseId } = draft;

  function createDraft(): QuestionnaireDraft {
    const startedAt = clock.now().toISOString();
    return {
      responseId: createUuid(),
      version: content.version,
      startedAt,
      itemIndex: 0,
      inputs: {},
    };
  }

  function updateDraft(changes: Partial<QuestionnaireDraft>): void {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    saveDraft(nextDraft).catch(showErrorToast);
  }

  async function submitAnswers(): Promise<void> {
    const payload = {
      id: responseId,
      questionnaireKey: content.key,
      questionnaireVersion: content.version,
      answers: items.flatMap(item => parseAnswer(item, inputs[item.id]) ?? []),
    };
    const now = clock.now();
    const response = createQuestionnaireResponse(
      { payload, occurredAt: now.toISOString() },
      content.body,
      now,
    );
    try {
      await runtime.enqueueOperation('questionnaire.submit', payload);
      haptics.playEffect(response?.alertLevel ? 'warning' : 'success');
      navigation.replace('QuestionnaireResult', { responseId });
    } finally {
      // The advice to telephone must appear even when the answers could not be saved.
      if (response?.alertLevel === 'red') {
        navigation.navigate('Urgent', {
          sourceType: 'questionnaireResponse',
          sourceId: responseId,
          summary: t('urgentSummary', { title: localizeText(title) }),
          advice: response.advice ? localizeText(response.advice) : '',
        });
      }
    }
  }

  function createStep(item: QuestionnaireItem): QuestionnaireStep {
    const answer = parseAnswer(item, inputs[item.id]);
    const isFinal =
      itemIndex === items.length - 1 || (answer !== null && isUrgentAnswer(item, answer.value));
    return {
      item,
      itemNumber: itemIndex + 1,
      itemCount: items.length,
      input: inputs[item.id] ?? '',
      isAnswerValid: answer !== null,
      setInput: input => updateDraft({ inputs: { ...inputs, [item.id]: input } }),
      confirmAnswer: () => (isFinal ? submitAnswers() : updateDraft({ itemIndex: itemIndex + 1 })),
      showPrevious: () =>
        itemIndex > 0 ? updateDraft({ itemIndex: itemIndex - 1 }) : setIsStarted(false),
    };
  }

  const currentItem = items[itemIndex];
  return {
    step: isStarted && currentItem ? createStep(currentItem) : null,
    hasAnswers: Object.keys(inputs).length > 0,
    resumeQuestionnaire: () => setIsStarted(true),
    restartQuestionnaire: () => {
      updateDraft(createDraft());
      setIsStarted(true);
    },
  };
}
