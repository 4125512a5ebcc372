import { Button, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../shared/api';
import { UnsavedChangesGuard } from '../../../shared/forms';
import { ConfirmDialog } from '../../../shared/ui';
import type { CentreSettings } from '../useCentreSettings';

/** The props of a section, which the first run and the settings page both show. */
export interface SectionProps {
  settings: CentreSettings;
  onSaved: () => void;
}

interface SettingsFormProps<Values> extends SectionProps {
  form: UseFormReturnType<Values>;
  save: (values: Values) => Promise<unknown>;
  /** Asked before saving, except in the first run, when the change affects nobody yet. */
  confirmation?: { title: string; message: string; confirmLabel: string };
  children: ReactNode;
}

export function SettingsForm<Values>({
  settings,
  form,
  save,
  confirmation,
  onSaved,
  children,
}: SettingsFormProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isFirstRun = settings.contentApprovedAt === null;
  const saving = useApiMutation({
    mutationFn: save,
    form,
    onSuccess: (_result, values) => {
      form.resetDirty(values);
      onSaved();
    },
  });

  function saveValues(): void {
    setIsConfirming(false);
    saving.mutate(form.getValues());
  }

  return (
    <form
      noValidate
      onSubmit={form.onSubmit(() =>
        confirmation && !isFirstRun ? setIsConfirming(true) : saveValues(),
      )}
    >
      <Stack>
        {children}
        <Button
          type="submit"
          ml="auto"
          mt="sm"
          disabled={!isFirstRun && !form.isDirty()}
          loading={saving.isPending}
        >
          {t(isFirstRun ? 'actions.continue' : 'actions.save')}
        </Button>
      </Stack>
      {confirmation && (
        <ConfirmDialog
          opened={isConfirming}
          title={confirmation.title}
          confirmLabel={confirmation.confirmLabel}
          onConfirm={saveValues}
          onClose={() => setIsConfirming(false)}
        >
          {confirmation.message}
        </ConfirmDialog>
      )}
      <UnsavedChangesGuard isDirty={form.isDirty() && !saving.isPending} />
    </form>
  );
}
