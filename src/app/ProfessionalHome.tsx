import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeamUnreadCount } from '../features/messages/teamThreads';
import type { ProfessionalTabParamList } from '../features/navigation/params/professional';
import { useAlertCounts } from '../features/professional/alerts';
import { useFileCleanup } from '../features/professional/useFileCleanup';
import { useLiveUpdates } from '../features/professional/useLiveUpdates';
import { useProfessional } from '../features/professional/useProfessional';
import { ThreadsScreen } from '../screens/messages/ThreadsScreen';
import { AccessCodesScreen } from '../screens/professional/AccessCodesScreen';
import { AlertsScreen } from '../screens/professional/AlertsScreen';
import { PatientListScreen } from '../screens/professional/PatientListScreen';
import { TotpEnrolmentScreen } from '../screens/professional/TotpEnrolmentScreen';
import { useTheme } from '../shared/ui';
import { createTabOptions, TAB_NAVIGATOR_PROPS } from './TabBar';

const Tabs = createBottomTabNavigator<ProfessionalTabParamList>();

function ProfessionalTabs(): ReactElement {
  const { t } = useTranslation(['professional', 'common']);
  const { colors } = useTheme();
  const { redCount = 0, amberCount = 0 } = useAlertCounts() ?? {};
  const unreadCount = useTeamUnreadCount();
  useLiveUpdates();
  useFileCleanup();
  return (
    <Tabs.Navigator {...TAB_NAVIGATOR_PROPS}>
      <Tabs.Screen
        name="PatientList"
        component={PatientListScreen}
        options={createTabOptions(t('patients.title'), Users)}
      />
      <Tabs.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{
          ...createTabOptions(t('alerts.title'), Bell, redCount + amberCount),
          tabBarBadgeStyle: redCount > 0 && { backgroundColor: colors.dangerFill },
        }}
      />
      <Tabs.Screen
        name="Threads"
        component={ThreadsScreen}
        options={createTabOptions(t('common:tabs.messages'), MessageCircle, unreadCount)}
      />
      <Tabs.Screen
        name="AccessCodes"
        component={AccessCodesScreen}
        options={createTabOptions(t('codes.title'), KeyRound)}
      />
    </Tabs.Navigator>
  );
}

export function ProfessionalHome(): ReactElement {
  return useProfessional().needsTotpEnrolment ? <TotpEnrolmentScreen /> : <ProfessionalTabs />;
}
