import { getSymptomReportSummary } from '@senda/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../features/navigation';
import { usePatientDetails, usePatientSymptomReport } from '../../features/professional/patients';
import { useFormatter } from '../../shared/localisation';
import { Card, Screen, SectionHeader, SkeletonDetail, StackHeader, Text } from '../../shared/ui';
import { AttachmentList } from '../../widgets/attachments/AttachmentList';
import { TeamQueryState } from '../../widgets/professional/TeamQueryState';
import { AnswersCard } from '../../widgets/symptoms/AnswersCard';
import { ReportBadges } from '../../widgets/symptoms/ReportBadges';

export function ProfessionalSymptomReportScreen({
  route,
}: ScreenProps<'ProfessionalSymptomReport'>): ReactElement {
  const { patientId, reportId } = route.params;
  const { t } = useTranslation('professional');
  const patient = usePatientDetails(patientId).data;
  const { localizeText, formatDateTime } = useFormatter(patient?.timeZone);
  const query = usePatientSymptomReport(patientId, reportId);
  return (
    <Screen header={<StackHeader title={t('report.title')} subtitle={patient?.name} />}>
      <TeamQueryState query={query} skeleton={<SkeletonDetail />}>
        {report => (
          <>
            <Card>
              <View>
                <Text variant="secondary" color="textMuted">
                  {formatDateTime(report.createdAt)}
                </Text>
                <Text variant="heading">{localizeText(getSymptomReportSummary(report))}</Text>
              </View>
              <ReportBadges report={report} />
              {report.note !== '' && <Text>{t('report.note', { note: report.note })}</Text>}
              {report.attachmentIds.length > 0 && <AttachmentList ids={report.attachmentIds} />}
            </Card>
            <SectionHeader title={t('report.answers')} />
            {/* The card would label the note as the reader's own. */}
            <AnswersCard report={{ ...report, note: '' }} />
            <SectionHeader title={t('report.advice')} />
            <Card>
              <Text>{localizeText(report.advice)}</Text>
            </Card>
          </>
        )}
      </TeamQueryState>
    </Screen>
  );
}
