import {
  getLocalDate,
  getLocalTime,
  getMeasurementLimit,
  MEASUREMENT_UNIT_LABELS,
  parseMeasurementInput,
  toInstant,
  type Measurement,
  type MeasurementIssue,
  type MeasurementIssueCode,
  type MeasurementType,
  type RecordMeasurementPayload,
} from '@senda/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../shared/localisation';
import { useServices } from '../../shared/services';
import { TRANSLATED_ERROR } from '../../shared/ui';
import { useRuntime } from '../runtime/RuntimeContext';
import { recordMeasurement, type SaveFailure } from './recordMeasurement';

export interface MeasurementFormValues {
  value1: string;
  value2: string;
  /** Null means the date, or the time, at the moment of saving. */
  localDate: string | null;
  localTime: string | null;
}

interface MeasurementForm {
  form: UseFormReturn<MeasurementFormValues>;
  /** True when a well-formed number was refused. It may be a true and dangerous reading. */
  isValueRejected: boolean;
  isSaving: boolean;
  saveFailure: SaveFailure | null;
  submitForm: (onSaved: (measurement: Measurement) => void) => void;
}

const REJECTION_CODES: MeasurementIssueCode[] = [
  'value_out_of_range',
  'decimal_separator_missing',
  'temperature_in_fahrenheit',
  'pressures_swapped',
];

export function useMeasurementForm(type: MeasurementType): MeasurementForm {
  const { t } = useTranslation('measurements');
  const runtime = useRuntime();
  const { clock, createUuid, haptics } = useServices();
  const { timeZone, localizeText } = useFormatter();
  // One id for the life of the form, so that a double submit stores one reading.
  const [measurementId] = useState(createUuid);
  const [isValueRejected, setIsValueRejected] = useState(false);
  const form = useForm<MeasurementFormValues>({
    defaultValues: { value1: '', value2: '', localDate: null, localTime: null },
  });
  const mutation = useMutation({
    mutationFn: (payload: RecordMeasurementPayload) => recordMeasurement(runtime, payload),
    networkMode: 'always',
  });

  function showError(name: keyof MeasurementFormValues, message: string): void {
    form.setError(name, { type: TRANSLATED_ERROR, message });
  }

  function showIssue({ field, code }: MeasurementIssue): void {
    const { min, max } = getMeasurementLimit(type, field);
    const unit = localizeText(MEASUREMENT_UNIT_LABELS[type]);
    const isChoice = type === 'pain' || type === 'general_condition';
    showError(
      field,
      isChoice ? t('entry.choiceRequired') : t(`issues.${code}`, { min, max, unit }),
    );
  }

  function resolveTakenAt({ localDate, localTime }: MeasurementFormValues, now: Date): string {
    if (localDate === null && localTime === null) {
      return now.toISOString();
    }
    return toInstant(
      localDate ?? getLocalDate(now, timeZone),
      localTime ?? getLocalTime(now, timeZone),
      timeZone,
    );
  }

  function submitForm(onSaved: (measurement: Measurement) => void): void {
    const now = clock.now();
    const { values, issues } = parseMeasurementInput(type, form.getValues());
    const takenAt = resolveTakenAt(form.getValues(), now);
    const isInFuture = takenAt > now.toISOString();

    form.clearErrors();
    issues.forEach(showIssue);
    if (isInFuture) {
      showError('localTime', t('entry.timeInFuture'));
    }
    setIsValueRejected(issues.some(issue => REJECTION_CODES.includes(issue.code)));
    if (values && !isInFuture) {
      mutation.mutate(
        { ...values, id: measurementId, takenAt, source: 'manual' },
        { onSuccess: onSaved },
      );
    } else {
      haptics.playEffect('error');
    }
  }

  const saveFailure = mutation.isError
    ? { values: mutation.variables, error: mutation.error }
    : null;
  return { form, isValueRejected, isSaving: mutation.isPending, saveFailure, submitForm };
}
