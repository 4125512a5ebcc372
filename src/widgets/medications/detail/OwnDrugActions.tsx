import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnqueueOperation } from '../../../features/sync/hooks';
import { Button, ButtonRow, ConfirmSheet, useToast } from '../../../shared/ui';

interface OwnDrugActionsProps {
  medicationId: string;
  name: string;
  /** An edit could end the warning, which only a professional may do. */
  hasRedInteraction: boolean;
}

export function OwnDrugActions({
  medicationId,
  name,
  hasRedInteraction,
}: OwnDrugActionsProps): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  const navigation = useNavigation();
  const enqueueOperation = useEnqueueOperation();
  const { showToast } = useToast();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  async function stopMedication(): Promise<void> {
    await enqueueOperation('medication.stop', { medicationId });
    setIsConfirmingStop(false);
    showToast({ message: t('stop.success', { name }) });
    navigation.goBack();
  }

  return (
    <>
      <ButtonRow>
        {!hasRedInteraction && (
          <Button
            label={t('common:actions.edit')}
            icon={Pencil}
            variant="tinted"
            onPress={() => navigation.navigate('DrugForm', { medicationId })}
          />
        )}
        <Button
          label={t('stop.action')}
          icon={CircleStop}
          variant="secondary"
          onPress={() => setIsConfirmingStop(true)}
        />
      </ButtonRow>
      <ConfirmSheet
        isOpen={isConfirmingStop}
        title={t('stop.title', { name })}
        message={t('stop.message')}
        confirmLabel={t('stop.confirm')}
        isDestructive
        onConfirm={stopMedication}
        onClose={() => setIsConfirmingStop(false)}
      />
    </>
  );
}
