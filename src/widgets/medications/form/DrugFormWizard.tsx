import { useNavigation } from '@react-navigation/native';
import {
  findDrug,
  getInteractionAlert,
  type Medication,
  type MedicationInput,
} from '@senda/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DrugFormValues } from '../../../features/medications/drugFormValues';
import type { Treatment } from '../../../features/medications/treatment';
import { useDrugForm } from '../../../features/medications/useDrugForm';
import type { RootNavigation } from '../../../features/navigation';
import { useServices } from '../../../shared/services';
import {
  Button,
  DiscardSheet,
  Screen,
  StackHeader,
  StepProgress,
  useToast,
} from '../../../shared/ui';
import { StepHeading } from '../../symptoms/StepHeading';
import { InteractionBanners } from '../InteractionBanners';
import { DrugStep } from './DrugStep';
import { ProductStep } from './ProductStep';
import { ReviewStep } from './ReviewStep';
import { ScheduleStep } from './ScheduleStep';

interface DrugFormWizardProps {
  treatment: Treatment;
  editedMedication: Medication | null;
}

export function DrugFormWizard({ treatment, editedMedication }: DrugFormWizardProps): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { form, guard, medicationId, step, stepNumber, stepCount, ...actions } =
    useDrugForm(editedMedication);
  const { control } = form;
  const values = useWatch({ control, compute: (allValues: DrugFormValues) => allValues });
  const drug = findDrug(treatment.catalog, values);
  const check = treatment.checkInteractions({ ...values, id: medicationId });
  const stepLabel = t('form.step', { stepNumber, stepCount });

  async function submitForm(input: MedicationInput): Promise<void> {
    await actions.saveMedication(input);
    haptics.playEffect('success');
    showToast({
      message: t(editedMedication ? 'form.updated' : 'form.added', { name: input.name }),
    });
    if (!editedMedication && getInteractionAlert(check)) {
      // The warning is at the top of the detail, whereas the new card may be far down the list.
      navigation.replace('DrugDetail', { medicationId });
    } else {
      navigation.goBack();
    }
  }

  const footer =
    step === 'review' ? (
      <Button
        label={t('common:actions.save')}
        icon={Check}
        onPress={() => form.handleSubmit(submitForm)()}
      />
    ) : (
      <Button label={t('common:actions.continue')} onPress={actions.showNextStep} />
    );

  return (
    <Screen
      key={step}
      header={<StackHeader title={step === 'drug' ? t('form.title') : values.name} />}
      footer={step !== 'drug' && footer}
    >
      <StepProgress progress={stepNumber / stepCount} label={stepLabel} />
      <StepHeading title={t(`form.${step}.title`)} hint={t(`form.${step}.hint`)} />
      {(step === 'product' || step === 'review') && (
        <InteractionBanners check={check} delivery={editedMedication ? 'none' : 'unsaved'} />
      )}
      {step === 'drug' && (
        <DrugStep
          catalog={treatment.catalog}
          initialQuery={values.name}
          onChoose={(chosenDrug, name) => void actions.chooseDrug(chosenDrug, name)}
        />
      )}
      {step === 'product' && (
        <ProductStep control={control} presentations={drug?.presentations ?? []} />
      )}
      {step === 'schedule' && <ScheduleStep control={control} drug={drug} />}
      {step === 'review' && <ReviewStep control={control} values={values} />}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
