import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { requiresImmediateCall } from '@senda/domain';
import { useState, type ReactElement } from 'react';
import { useAttachmentDraft } from '../../features/attachments/useAttachmentDraft';
import { useDeleteSymptomDraft, useSymptomDraftAutosave } from '../../features/symptoms/draftHooks';
import { canResumeAnswers, type StoredSymptomDraft } from '../../features/symptoms/drafts';
import type { WizardData } from '../../features/symptoms/hooks';
import { useSymptomSubmission } from '../../features/symptoms/useSymptomSubmission';
import { useWizardSteps, type QuestionStep } from '../../features/symptoms/useWizardSteps';
import { useServices } from '../../shared/services';
import { DiscardSheet, useDiscardGuard } from '../../shared/ui';
import { CategoryPage } from './CategoryPage';
import { DetailsPage } from './DetailsPage';
import { QuestionPage } from './QuestionPage';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface SymptomWizardProps extends WizardData {
  initialCategory: string | undefined;
  storedDraft?: StoredSymptomDraft;
}

export function SymptomWizard({
  protocols,
  triageContext,
  initialCategory,
  storedDraft,
}: SymptomWizardProps): ReactElement {
  const navigation = useNavigation();
  const { clock, createUuid } = useServices();
  const initialProtocol = protocols.find(protocol => protocol.key === initialCategory) ?? null;
  const [openedAt] = useState(() => clock.now());
  const resumedDraft =
    storedDraft && canResumeAnswers(storedDraft, initialProtocol, openedAt) ? storedDraft : null;
  const { step, state, ...steps } = useWizardSteps({
    protocol: initialProtocol,
    answers: resumedDraft?.answers ?? [],
    stepIndex: Math.max(resumedDraft?.stepIndex ?? 0, 0),
  });
  const { answers } = state;
  const [reportId] = useState(() => storedDraft?.reportId ?? createUuid());
  const [startedAt] = useState(resumedDraft?.startedAt ?? openedAt.toISOString());
  const [note, setNote] = useState(storedDraft?.note ?? '');
  const attachments = useAttachmentDraft({ parentType: 'symptomReport', parentId: reportId });
  const { previewReport, submitReport } = useSymptomSubmission(
    reportId,
    triageContext,
    attachments,
  );
  const deleteDraft = useDeleteSymptomDraft();
  const guard = useDiscardGuard(step.name === 'category' && answers.length > 0);
  useSymptomDraftAutosave(state, { reportId, note, startedAt });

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
          <DiscardSheet guard={guard} onDiscard={() => deleteDraft(reportId)} />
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
