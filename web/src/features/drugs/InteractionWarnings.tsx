import { Stack } from '@mantine/core';
import { ALERT_TONES, type InteractionCheck, type NamedMedication } from '@senda/domain';
import { CircleHelp, Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { Banner } from '../../shared/ui';

/** Shows a prescriber the result of `findInteractions`. It never calls a combination safe. */
export function InteractionWarnings({ check }: { check: InteractionCheck }): ReactNode {
  const { t } = useTranslation('drugs');
  const { localize } = useFormat();
  const { interactions, duplicates, isChecked, uncheckedMedications } = check;
  const joinNames = (medications: NamedMedication[]): string =>
    medications.map(({ name }) => localize(name)).join(', ');

  return (
    <Stack gap="xs">
      {interactions.map(({ medicationId, name, level, explanation }) => (
        <Banner
          key={medicationId}
          tone={ALERT_TONES[level]}
          title={t(`warnings.${level}`, { name: localize(name) })}
        >
          {level === 'red'
            ? t('warnings.patientAdvice', { advice: localize(explanation) })
            : localize(explanation)}
        </Banner>
      ))}
      {duplicates.length > 0 && (
        <Banner
          tone="warning"
          icon={Copy}
          title={t('warnings.duplicate', { names: joinNames(duplicates) })}
        >
          {t('warnings.duplicateDetail')}
        </Banner>
      )}
      {!isChecked && (
        <Banner tone="warning" icon={CircleHelp} title={t('warnings.notChecked')}>
          {t('warnings.notCheckedDetail', { name: localize(check.name) })}
        </Banner>
      )}
      {uncheckedMedications.length > 0 && (
        <Banner tone="neutral" icon={CircleHelp}>
          {t('warnings.uncheckedOthers', { names: joinNames(uncheckedMedications) })}
        </Banner>
      )}
      {isChecked && interactions.length + duplicates.length === 0 && (
        <Banner tone="neutral">{t('warnings.noneFound')}</Banner>
      )}
    </Stack>
  );
}
