import { useNavigation } from '@react-navigation/native';
import { joinTextParts } from '@senda/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alert } from '../../features/professional/alerts';
import { useFormatter } from '../../shared/localisation';
import { ListCard, ListRow, SectionHeader } from '../../shared/ui';

export function AlertOccurrences({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('professional');
  const navigation = useNavigation();
  const { localizeText, formatDateTime } = useFormatter();
  const hasReports = alert.sourceType === 'symptom';
  return (
    <>
      <SectionHeader title={t('alerts.entries')} />
      <ListCard>
        {alert.occurrences.map(({ sourceId, title, raisedAt, retractedAt }, index) => (
          <ListRow
            key={index}
            title={localizeText(title)}
            subtitle={joinTextParts([
              formatDateTime(raisedAt),
              retractedAt && t('alerts.retracted'),
            ])}
            onPress={
              hasReports
                ? () =>
                    navigation.navigate('ProfessionalSymptomReport', {
                      patientId: alert.patient.id,
                      reportId: sourceId,
                    })
                : undefined
            }
          />
        ))}
      </ListCard>
    </>
  );
}
