import { zodResolver } from '@hookform/resolvers/zod';
import { isApiError } from '@senda/api-client';
import type { NewPatient } from '@senda/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMPTY_DATE_PARTS } from '../../features/auth/formSchemas';
import type { ScreenProps } from '../../features/navigation';
import { newPatientFormSchema, useCreatePatient } from '../../features/professional/accessCodes';
import { useFormatter } from '../../shared/localisation';
import {
  Button,
  Card,
  ConfirmSheet,
  DiscardSheet,
  ErrorBanner,
  FormTextField,
  Screen,
  SectionHeader,
  StackHeader,
  Switch,
  useDiscardGuard,
} from '../../shared/ui';
import { BirthDateField } from '../../widgets/auth/BirthDateField';
import { ConnectionRequiredBanner } from '../../widgets/sync/ConnectionRequiredBanner';

const EMPTY_FORM = {
  name: '',
  recordNumber: '',
  birthDate: EMPTY_DATE_PARTS,
  phone: '',
  diagnosis: '',
  allergies: '',
  cardiacGroup: false,
};

export function NewPatientScreen({ navigation }: ScreenProps<'NewPatient'>): ReactElement {
  const { t } = useTranslation('professional');
  const { language } = useFormatter();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(newPatientFormSchema),
    defaultValues: { ...EMPTY_FORM, language },
  });
  const guard = useDiscardGuard(formState.isDirty);
  const creation = useCreatePatient();
  const isDuplicate = isApiError(creation.error, 'record_number_duplicate');

  function createPatient(newPatient: NewPatient): void {
    creation.mutate(newPatient, {
      onSuccess: ({ patient, accessCode }) => {
        guard.allowLeaving();
        navigation.replace('IssuedCode', {
          ...accessCode,
          kind: 'access',
          patientName: patient.name,
        });
      },
    });
  }

  return (
    <Screen
      header={<StackHeader title={t('newPatient.title')} />}
      footer={
        <>
          {!isDuplicate && <ErrorBanner error={creation.error} />}
          <Button
            label={t('newPatient.submit')}
            isLoading={creation.isPending}
            onPress={handleSubmit(createPatient)}
          />
        </>
      }
    >
      <ConnectionRequiredBanner />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('newPatient.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('recordNumber')}
        />
        <FormTextField
          control={control}
          name="recordNumber"
          label={t('newPatient.recordNumber')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="birthDate"
          render={({ field, fieldState }) => (
            <BirthDateField
              value={field.value}
              isInvalid={fieldState.invalid}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <SectionHeader title={t('newPatient.optional')} />
      <Card>
        <FormTextField
          control={control}
          name="phone"
          label={t('newPatient.phone')}
          hint={t('newPatient.phoneHint')}
          inputMode="tel"
          autoComplete="off"
        />
        <FormTextField control={control} name="diagnosis" label={t('patient.diagnosis')} />
        <FormTextField control={control} name="allergies" label={t('patient.allergies')} />
        <Controller
          control={control}
          name="cardiacGroup"
          render={({ field }) => (
            <Switch
              label={t('newPatient.cardiacGroup')}
              description={t('newPatient.cardiacGroupHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <ConfirmSheet
        isOpen={isDuplicate}
        title={t('newPatient.duplicateTitle')}
        message={t('newPatient.duplicateMessage')}
        confirmLabel={t('newPatient.duplicateConfirm')}
        onConfirm={handleSubmit(values =>
          createPatient({ ...values, allowDuplicateRecordNumber: true }),
        )}
        onClose={creation.reset}
      />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
