import { isTaskAnswered } from '@senda/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../features/navigation';
import { useDoseDetails, type DoseDetails } from '../../features/schedule/doseDetails';
import { Button, QueryState, SheetScreen } from '../../shared/ui';
import { AnsweredDose } from '../../widgets/schedule/AnsweredDose';
import { DoseAnswerForm } from '../../widgets/schedule/DoseAnswerForm';
import { DoseHeading } from '../../widgets/schedule/DoseHeading';
import { DoseHistory } from '../../widgets/schedule/DoseHistory';
import { MissingTask } from '../../widgets/schedule/MissingTask';
import { PostponeOptions } from '../../widgets/schedule/PostponeOptions';
import { SheetSkeleton } from '../../widgets/schedule/SheetSkeleton';
import { SkipForm } from '../../widgets/schedule/SkipForm';

function DoseSheet({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const detailsQuery = useDoseDetails(taskId);
  const [step, setStep] = useState<'dose' | 'postpone' | 'skip'>('dose');

  function renderStep(details: DoseDetails): ReactElement {
    const { task } = details;
    if (step !== 'dose') {
      return (
        <>
          {step === 'postpone' ? <PostponeOptions task={task} /> : <SkipForm task={task} />}
          <Button
            label={t('common:actions.back')}
            variant="plain"
            onPress={() => setStep('dose')}
          />
        </>
      );
    }
    return (
      <>
        <DoseHeading task={task} />
        {isTaskAnswered(task) && <AnsweredDose task={task} />}
        {!isTaskAnswered(task) && !task.isAsNeeded && (
          <DoseAnswerForm
            details={details}
            onPostpone={() => setStep('postpone')}
            onSkip={() => setStep('skip')}
          />
        )}
        {task.history.length > 1 && <DoseHistory events={task.history} />}
      </>
    );
  }

  return (
    <SheetScreen title={t(`${step}.title`)} isTitleHidden={step === 'dose'}>
      <QueryState query={detailsQuery} skeleton={<SheetSkeleton />}>
        {details => (details ? renderStep(details) : <MissingTask />)}
      </QueryState>
    </SheetScreen>
  );
}

export function DoseConfirmScreen({ route }: ScreenProps<'DoseConfirm'>): ReactElement {
  const { taskId } = route.params;
  // A notification can open another dose in this route, which must not inherit the entered time.
  return <DoseSheet key={taskId} taskId={taskId} />;
}
