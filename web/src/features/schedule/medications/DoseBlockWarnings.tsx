import type { DrugReference } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Banner } from '../../../shared/ui';
import { useOpenPatientAlerts } from '../../alerts/queries';
import { useDrugName } from '../../drugs/useDrugCatalog';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';

/** Says what, apart from a hold, still keeps the patient from taking `medication`. */
export function DoseBlockWarnings({ medication }: { medication: DrugReference }): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient } = usePatientRecord();
  const { localize } = useFormat();
  const getDrugName = useDrugName();
  const name = getDrugName(medication);
  const stopRuleAlert = useOpenPatientAlerts(patient.id).data?.items.find(alert =>
    alert.stopRuleDrugNames.map(localize).includes(name),
  );

  return (
    <>
      {stopRuleAlert && (
        <Banner tone="warning">
          {t('form.stopRuleOpen', { name, alertTitle: localize(stopRuleAlert.title) })}
        </Banner>
      )}
      {patient.status === 'paused' && <Banner tone="warning">{t('form.patientPaused')}</Banner>}
    </>
  );
}
