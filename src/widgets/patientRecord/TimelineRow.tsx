import type { TimelineEntry, TimelineIcon } from '@senda/domain';
import { spacing } from '@senda/theme';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Minus from 'lucide-react-native/icons/minus';
import OctagonPause from 'lucide-react-native/icons/octagon-pause';
import Pill from 'lucide-react-native/icons/pill';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconCircle, PressableSurface, Text, type IconComponent } from '../../shared/ui';
import { MEASUREMENT_ICONS } from '../measurements/measurementIcons';

const TIMELINE_ICONS: Record<TimelineIcon, IconComponent> = {
  ...MEASUREMENT_ICONS,
  taken: Check,
  skipped: Minus,
  missed: X,
  withheld: OctagonPause,
  medication: Pill,
  symptom: ClipboardPlus,
  photo: Camera,
  questionnaire: ListChecks,
  appointment: CalendarCheck,
  message: MessageCircle,
};

interface TimelineRowProps {
  entry: TimelineEntry;
  language: keyof TimelineEntry['title'];
  timeText: string;
  onPress: (() => void) | undefined;
}

export function TimelineRow({
  entry,
  language,
  timeText,
  onPress,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation('patientRecord');
  const detail = entry.isRetracted ? t('timeline.retracted') : entry.detail[language];
  const content = (
    <>
      <IconCircle icon={TIMELINE_ICONS[entry.icon]} tone={entry.tone} size={40} />
      <View style={styles.text}>
        <Text variant="caption" color="textMuted">
          {timeText}
        </Text>
        <Text variant="bodyMedium" style={entry.isRetracted && styles.retracted}>
          {entry.title[language]}
        </Text>
        {detail !== '' && (
          <Text variant="secondary" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <PressableSurface onPress={onPress} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="textMuted" size={20} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
  retracted: { textDecorationLine: 'line-through' },
});
