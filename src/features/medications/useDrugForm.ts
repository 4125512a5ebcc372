import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Drug, Medication, MedicationInput } from '@senda/domain';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormatter } from '../../shared/localisation';
import { useDiscardGuard, type DiscardGuard } from '../../shared/ui';
import { useCreateId, useEnqueueOperation } from '../sync/hooks';
import {
  applyDrugChoice,
  createDrugFormValues,
  DRUG_FORM_STEPS,
  drugFormValuesSchema,
  STEP_FIELDS,
  toDrugFormValues,
  type DrugFormStep,
  type DrugFormValues,
} from './drugFormValues';

interface DrugFormState {
  form: UseFormReturn<DrugFormValues, unknown, MedicationInput>;
  guard: DiscardGuard;
  medicationId: string;
  step: DrugFormStep;
  stepNumber: number;
  stepCount: number;
  chooseDrug: (drug: Drug | null, name: string) => Promise<void>;
  /** Stays on the step while one of its fields is invalid. */
  showNextStep: () => Promise<void>;
  /** Resolves once the operation is on disk. */
  saveMedication: (input: MedicationInput) => Promise<void>;
}

/** An edit skips the choice of drug: the doses already recorded belong to that drug. */
export function useDrugForm(editedMedication: Medication | null): DrugFormState {
  const navigation = useNavigation();
  const { today, formatNumber } = useFormatter();
  const enqueueOperation = useEnqueueOperation();
  const createId = useCreateId();
  // One id for the life of the form, so that a repeated save cannot add the drug twice.
  const [medicationId] = useState(() => editedMedication?.id ?? createId());
  const [stepIndex, setStepIndex] = useState(0);
  const isSavedRef = useRef(false);
  const form = useForm<DrugFormValues, unknown, MedicationInput>({
    resolver: zodResolver(drugFormValuesSchema),
    mode: 'onChange',
    defaultValues: editedMedication
      ? toDrugFormValues(editedMedication, formatNumber)
      : createDrugFormValues(today),
  });
  const steps = DRUG_FORM_STEPS.slice(editedMedication ? 1 : 0);
  const step = steps[stepIndex] ?? 'review';
  const guard = useDiscardGuard(form.formState.isDirty && stepIndex === 0);

  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    const isGoingBack = action.type === 'GO_BACK' || action.type === 'POP';
    if (isGoingBack && !isSavedRef.current) {
      setStepIndex(stepIndex - 1);
    } else {
      navigation.dispatch(action);
    }
  });

  async function showNextStep(): Promise<void> {
    if (await form.trigger(STEP_FIELDS[step], { shouldFocus: true })) {
      setStepIndex(stepIndex + 1);
    }
  }

  function chooseDrug(drug: Drug | null, name: string): Promise<void> {
    form.reset(applyDrugChoice(form.getValues(), drug, name), { keepDefaultValues: true });
    return showNextStep();
  }

  async function saveMedication(medication: MedicationInput): Promise<void> {
    await enqueueOperation(editedMedication ? 'medication.update' : 'medication.add', {
      medicationId,
      medication,
    });
    isSavedRef.current = true;
  }

  return {
    form,
    guard,
    medicationId,
    step,
    stepNumber: stepIndex + 1,
    stepCount: steps.length,
    chooseDrug,
    showNextStep,
    saveMedication,
  };
}
