import {
  ACTION_TONES,
  requiresImmediateCall,
  type SymptomAction,
  type SymptomReport,
} from '@senda/domain';
import { spacing } from '@senda/theme';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import { Card, IconCircle, Text, type IconComponent } from '../../shared/ui';
import { getHeadlineKey } from './symptomAppearance';

const ACTION_ICONS: Record<SymptomAction, IconComponent> = {
  selfcare: HouseHeart,
  contact24h: PhoneCall,
  urgent: TriangleAlert,
};

export function ResultCard({ report }: { report: SymptomReport }): ReactElement {
  const { t } = useTranslation('symptoms');
  const { localizeText } = useFormatter();
  const { concurrentSymptom } = report;
  const action = requiresImmediateCall(report) ? 'urgent' : report.action;
  return (
    <Card style={styles.card}>
      <IconCircle icon={ACTION_ICONS[action]} tone={ACTION_TONES[action]} size={64} />
      <Text variant="title" isHeading>
        {t(`headlines.${getHeadlineKey(report)}`)}
      </Text>
      {concurrentSymptom && (
        <Text variant="bodyStrong" color="danger">
          {t('result.concurrentSymptom', {
            symptom: localizeText(concurrentSymptom.title),
            advice: localizeText(concurrentSymptom.advice),
          })}
        </Text>
      )}
      <Text>{localizeText(report.advice)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xl },
});
