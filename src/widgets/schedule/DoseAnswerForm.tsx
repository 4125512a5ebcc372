import {
  createDoseConfirmation,
  findEarlyIntakeWarning,
  getDoseSuspension,
  getTaskStatus,
  HOUR_MS,
  isTaskExcused,
  isTaskOpen,
  type EarlyIntakeWarning,
  type Patient,
} from '@senda/domain';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DoseDetails } from '../../features/schedule/doseDetails';
import { useIntakeTime } from '../../features/schedule/useIntakeTime';
import { useEnqueueOperation, usePatient } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { useNow } from '../../shared/services';
import { Banner, Button, ButtonRow, Text } from '../../shared/ui';
import { CallTeamButton } from '../symptoms/CallTeamButton';
import { StopRuleBanner } from '../symptoms/StopRuleBanner';
import { IntakeAdvice } from './IntakeAdvice';
import { IntakeTimeFields } from './IntakeTimeFields';
import { LastIntakeText } from './LastIntakeText';
import { MedicationChangeCards } from './MedicationChangeCards';
import { SuspensionBanner, type SuspensionReason } from './SuspensionBanner';
import { TakenButton } from './TakenButton';
import { useAnswerFeedback } from './useAnswerFeedback';
import { useInstantPhrase } from './useInstantPhrase';
import { WrongClockBanner } from './WrongClockBanner';

/** A dose recorded later than this was most likely taken on time, so its time starts at `dueAt`. */
const RETROSPECTIVE_ENTRY_AFTER_MS = 12 * HOUR_MS;

interface DoseAnswerFormProps {
  details: DoseDetails;
  onPostpone: () => void;
  onSkip: () => void;
}

function EarlyIntakeBanner({ warning }: { warning: EarlyIntakeWarning }): ReactElement {
  const { t } = useTranslation('schedule');
  const formatInstant = useInstantPhrase();
  if (warning.type === 'longBeforeDue') {
    return (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('early.notDueTitle')}
        message={t('early.notDueMessage')}
      />
    );
  }
  const message = t('early.tooCloseMessage', { when: formatInstant(warning.otherTakenAt) });
  return (
    <Banner tone="danger" icon={TriangleAlert} title={t('early.tooCloseTitle')} message={message}>
      <CallTeamButton variant="surface" />
    </Banner>
  );
}

function getSuspensionReason(
  { task, medication, isHeldDuplicate }: DoseDetails,
  patient: Patient,
): SuspensionReason | null {
  if (task.status === 'withheld') {
    return 'withheld';
  }
  if (isHeldDuplicate) {
    return 'held';
  }
  return getDoseSuspension(medication, patient) ?? (task.status === 'cancelled' ? 'removed' : null);
}

export function DoseAnswerForm({ details, onPostpone, onSkip }: DoseAnswerFormProps): ReactElement {
  const { task, medication, medicationTasks, drug, stopRule } = details;
  const { t } = useTranslation('schedule');
  const { localizeText } = useFormatter();
  const now = useNow();
  const patient = usePatient();
  const enqueueOperation = useEnqueueOperation();
  const reportAnswer = useAnswerFeedback();
  const isRetrospective = now.getTime() - Date.parse(task.dueAt) > RETROSPECTIVE_ENTRY_AFTER_MS;
  const intakeTime = useIntakeTime(isRetrospective ? task.dueAt : null);

  const isMissed = getTaskStatus(task, now) === 'missed';
  const isOpen = isTaskOpen(task, now);
  const isOpenUnderStopRule = isOpen && stopRule !== null;
  const suspension = getSuspensionReason(details, patient);
  const earlyWarning = findEarlyIntakeWarning(
    task,
    intakeTime.takenAt,
    medication,
    medicationTasks,
  );
  // Advice on how or when to take the dose would contradict an instruction not to take it.
  const isBlocked = suspension !== null || stopRule !== null;
  const hasWarning = isBlocked || isMissed || earlyWarning !== null;

  async function confirmIntake(): Promise<void> {
    const takenAt = intakeTime.resolveTakenAt();
    await enqueueOperation('dose.confirm', createDoseConfirmation(task, takenAt));
    reportAnswer(t('dose.takenToast'), { taskId: task.id, takenAt });
  }

  return (
    <>
      {stopRule && <StopRuleBanner rule={stopRule} />}
      {isOpenUnderStopRule && (
        <Text variant="secondary" color="textMuted" align="center">
          {t('dose.stopRuleHint')}
        </Text>
      )}
      {suspension ? (
        <SuspensionBanner reason={suspension} />
      ) : (
        <MedicationChangeCards medicationId={medication.id} />
      )}
      <WrongClockBanner />
      {isMissed && !isBlocked && (
        <Banner
          tone="warning"
          icon={ClockAlert}
          title={t('dose.missedTitle')}
          message={(drug && localizeText(drug.lateDoseAdvice)) || t('dose.missedMessage')}
        />
      )}
      {earlyWarning && !suspension && <EarlyIntakeBanner warning={earlyWarning} />}
      {!hasWarning && <IntakeAdvice medication={medication} drug={drug} />}
      <IntakeTimeFields intakeTime={intakeTime} dueAt={task.dueAt} />
      <TakenButton
        hasWarning={hasWarning}
        isDisabled={intakeTime.isInFuture}
        onPress={confirmIntake}
      />
      {!isTaskExcused(task) && (
        <ButtonRow>
          {isOpen && (
            <Button
              label={t('dose.postpone')}
              icon={AlarmClock}
              variant="secondary"
              onPress={onPostpone}
            />
          )}
          {!isOpenUnderStopRule && (
            <Button label={t('dose.skipped')} icon={X} variant="secondary" onPress={onSkip} />
          )}
        </ButtonRow>
      )}
      <LastIntakeText medicationTasks={medicationTasks} />
    </>
  );
}
