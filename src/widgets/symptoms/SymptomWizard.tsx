import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { requiresImmediateCall } from '@senda/domain';
import { useState, type ReactElement } from 'react';
import { useAttachmentDraft } from '../../features/attachments/useAttachmentDraft';
import type { WizardData } from '../../features/symptoms/hooks';
import { useSymptomSubmission } from '../../features/symptoms/useSymptomSubmission';
import { useWizardSteps, type QuestionStep } from '../../features/symptoms/useWizardSteps';
import { DiscardSheet, useDiscardGuard } from '../../shared/ui';
import { CategoryPage } from './CategoryPage';
import { DetailsPage } from './DetailsPage';
import { QuestionPage } from './QuestionPage';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface SymptomWizardProps extends WizardData {
  initialCategory: string | undefined;
}

export function SymptomWizard({
  protocols,
  triageContext,
  initialCategory,
}: SymptomWizardProps): ReactElement {
  const navigation = useNavigation();
  const initialProtocol = protocols.find(protocol => protocol.key === initialCategory) ?? null;
  const { step, answers, ...steps } = useWizardSteps(initialProtocol);
  const [note, setNote] = useState('');
  const attachments = useAttachmentDraft('symptomReport');
  const { previewReport, submitReport } = useSymptomSubmission(triageContext, attachments);
  const guard = useDiscardGuard(step.name === 'category' && answers.length > 0);

  // The header's button, Android's back button and the iOS swipe all go back one step.
  usePreventRemove(step.name !== 'category', ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      steps.showPreviousStep();
    } else {
      navigation.dispatch(action);
    }
  });

  /** A result that says "call now" skips the note and photos, which would delay the call. */
  async function confirmAnswer({ protocol, isFinalAnswer }: QuestionStep): Promise<void> {
    const draft = { protocol, answers, note };
    if (isFinalAnswer && requiresImmediateCall(previewReport(draft))) {
      await submitReport(draft);
    } else {
      steps.showNextStep();
    }
  }

  switch (step.name) {
    case 'category':
      return (
        <>
          <CategoryPage protocols={protocols} onSelect={steps.selectProtocol} />
          <DiscardSheet guard={guard} />
        </>
      );
    case 'question':
      return (
        <QuestionPage
          key={step.question.id}
          step={step}
          onSelect={steps.selectOption}
          onContinue={() => confirmAnswer(step)}
        />
      );
    case 'details':
      return (
        <DetailsPage
          protocol={step.protocol.body}
          note={note}
          attachments={attachments}
          onNoteChange={setNote}
          onSubmit={() => submitReport({ protocol: step.protocol, answers, note })}
        />
      );
  }
}
