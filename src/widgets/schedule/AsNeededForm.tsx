import {
  countIntakesInLastDay,
  countIntakesWithNewIntake,
  formatDose,
  formatMedicationName,
  getDoseSuspension,
  getMedicationName,
  getScheduledDose,
  type Regimen,
} from '@senda/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrugCatalog } from '../../features/medications/useDrugCatalog';
import type { IntakeDetails } from '../../features/schedule/doseDetails';
import { useIntakeTime } from '../../features/schedule/useIntakeTime';
import { useCreateId, useEnqueueOperation, usePatient } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { useNow } from '../../shared/services';
import { Banner, Text } from '../../shared/ui';
import { DrugImage } from '../medications/DrugImage';
import { CallTeamButton } from '../symptoms/CallTeamButton';
import { StopRuleBanner } from '../symptoms/StopRuleBanner';
import { IntakeAdvice } from './IntakeAdvice';
import { IntakeTimeFields } from './IntakeTimeFields';
import { LastIntakeText } from './LastIntakeText';
import { MedicationChangeCards } from './MedicationChangeCards';
import { SHEET_IMAGE_SIZE, SheetHeading } from './SheetHeading';
import { SuspensionBanner } from './SuspensionBanner';
import { TakenButton } from './TakenButton';
import { useAnswerFeedback } from './useAnswerFeedback';

interface AsNeededFormProps {
  details: IntakeDetails;
  regimen: Extract<Regimen, { type: 'asNeeded' }>;
}

export function AsNeededForm({ details, regimen }: AsNeededFormProps): ReactElement {
  const { medication, drug, stopRule } = details;
  const { t } = useTranslation('schedule');
  const { language } = useFormatter();
  const enqueueOperation = useEnqueueOperation();
  const reportAnswer = useAnswerFeedback();
  const intakeTime = useIntakeTime(null);
  const [taskId] = useState(useCreateId());
  const name = getMedicationName(useDrugCatalog(), medication, language);
  const patient = usePatient();
  const suspension = details.isHeldDuplicate ? 'held' : getDoseSuspension(medication, patient);

  const dose = getScheduledDose(medication, regimen);
  const otherTasks = details.medicationTasks.filter(task => task.id !== taskId);
  const takenCount = countIntakesInLastDay(otherTasks, useNow().toISOString());
  const isOverMaximum =
    countIntakesWithNewIntake(otherTasks, intakeTime.takenAt) > regimen.maxPerDay;
  const hasWarning = isOverMaximum || suspension !== null || stopRule !== null;

  async function logIntake(): Promise<void> {
    const takenAt = intakeTime.resolveTakenAt();
    await enqueueOperation('dose.logAsNeeded', {
      taskId,
      medicationId: medication.id,
      dose,
      takenAt,
    });
    reportAnswer(t('dose.takenToast'), { taskId, takenAt });
  }

  return (
    <>
      <SheetHeading
        image={<DrugImage medication={medication} size={SHEET_IMAGE_SIZE} />}
        title={formatMedicationName({ ...medication, name })}
      >
        <Text variant="heading" align="center">
          {formatDose(dose, language)}
        </Text>
        <Text color="textMuted" align="center">
          {t('asNeeded.usage', { takenCount, maxPerDay: regimen.maxPerDay })}
        </Text>
      </SheetHeading>
      {stopRule && <StopRuleBanner rule={stopRule} />}
      {suspension ? (
        <SuspensionBanner reason={suspension} />
      ) : (
        <MedicationChangeCards medicationId={medication.id} />
      )}
      {isOverMaximum && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={t('asNeeded.maximumTitle')}
          message={t('asNeeded.maximumMessage')}
        >
          <CallTeamButton variant="surface" />
        </Banner>
      )}
      {!hasWarning && <IntakeAdvice medication={medication} drug={drug} />}
      <IntakeTimeFields intakeTime={intakeTime} dueAt={null} />
      <TakenButton hasWarning={hasWarning} isDisabled={intakeTime.isInFuture} onPress={logIntake} />
      <LastIntakeText medicationTasks={otherTasks} />
    </>
  );
}
