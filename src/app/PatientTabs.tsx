import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadMessageCount } from '../features/messages/patientThread';
import type { PatientTabParamList } from '../features/navigation';
import { useReminderNavigation } from '../features/reminders/hooks';
import { MeasurementsScreen } from '../screens/measurements/MeasurementsScreen';
import { MedicationsScreen } from '../screens/medications/MedicationsScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { SymptomsScreen } from '../screens/symptoms/SymptomsScreen';
import { RejectionSheet } from '../widgets/sync/RejectionSheet';
import { createTabOptions, TAB_NAVIGATOR_PROPS } from './TabBar';

const Tabs = createBottomTabNavigator<PatientTabParamList>();

export function PatientTabs(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  useReminderNavigation();
  return (
    <>
      <Tabs.Navigator {...TAB_NAVIGATOR_PROPS}>
        <Tabs.Screen
          name="Schedule"
          component={ScheduleScreen}
          options={createTabOptions(t('tabs.schedule'), CalendarDays)}
        />
        <Tabs.Screen
          name="Medications"
          component={MedicationsScreen}
          options={createTabOptions(t('tabs.medications'), Pill)}
        />
        <Tabs.Screen
          name="Measurements"
          component={MeasurementsScreen}
          options={createTabOptions(t('tabs.measurements'), HeartPulse)}
        />
        <Tabs.Screen
          name="Symptoms"
          component={SymptomsScreen}
          options={createTabOptions(t('tabs.symptoms'), ClipboardPlus)}
        />
        <Tabs.Screen
          name="Messages"
          component={MessagesScreen}
          options={createTabOptions(t('tabs.messages'), MessageCircle, unreadCount)}
        />
      </Tabs.Navigator>
      <RejectionSheet />
    </>
  );
}
