import {
  ACTION_TONES,
  findRedFlagAnswer,
  type SymptomReport,
  type SymptomReportStatus,
} from '@senda/domain';
import { spacing, type Tone } from '@senda/theme';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, type IconComponent } from '../../shared/ui';

type DisplayStatus = SymptomReportStatus | 'notReceived' | 'retracted';

const STATUS_APPEARANCES: Record<DisplayStatus, { tone: Tone; icon: IconComponent }> = {
  notReceived: { tone: 'warning', icon: CloudOff },
  open: { tone: 'primary', icon: CircleDot },
  reviewed: { tone: 'accent', icon: CheckCheck },
  closed: { tone: 'neutral', icon: CircleCheck },
  retracted: { tone: 'neutral', icon: Undo2 },
};

function getDisplayStatus(report: SymptomReport): DisplayStatus {
  if (report.retractedAt) {
    return 'retracted';
  }
  return report.receivedAt ? report.status : 'notReceived';
}

export function ReportBadges({ report }: { report: SymptomReport }): ReactElement {
  const { t } = useTranslation('symptoms');
  const status = getDisplayStatus(report);
  const attachmentCount = report.attachmentIds.length;
  return (
    <View style={styles.badges}>
      <Badge
        label={findRedFlagAnswer(report) ? t('redFlag') : t('grade', { grade: report.grade })}
        tone={report.retractedAt ? 'neutral' : ACTION_TONES[report.action]}
      />
      <Badge label={t(`status.${status}`)} {...STATUS_APPEARANCES[status]} />
      {attachmentCount > 0 && (
        <Badge label={t('attachmentCount', { count: attachmentCount })} icon={Paperclip} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
