import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ScreenProps } from '../../features/navigation';
import { useCentre } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { Banner, Screen } from '../../shared/ui';
import { ActiveStopRuleBanners } from '../../widgets/symptoms/ActiveStopRuleBanners';
import { DeliveryStatus } from '../../widgets/symptoms/DeliveryStatus';
import { OpenReportButton } from '../../widgets/symptoms/OpenReportButton';
import { PhoneNumbersCard } from '../../widgets/symptoms/PhoneNumbersCard';
import { StepListCard } from '../../widgets/symptoms/StepListCard';
import { TeamHoursNotice } from '../../widgets/symptoms/TeamHoursNotice';
import { UrgentCallButtons } from '../../widgets/symptoms/UrgentCallButtons';
import { UrgentHero } from '../../widgets/symptoms/UrgentHero';

/** Without a result it reads no patient record, so it also works for a locked one. */
export function UrgentScreen({ route: { params: result } }: ScreenProps<'Urgent'>): ReactElement {
  const { t } = useTranslation('symptoms');
  const { localizeText } = useFormatter();
  const { emergencyInstructions } = useCentre();
  // Android can leave the previous route's keyboard open, over the advice.
  useEffect(() => Keyboard.dismiss(), []);
  const isEmergency = result?.isEmergency ?? false;
  const hero = result ? (
    <UrgentHero
      title={t(isEmergency ? 'headlines.emergency' : 'headlines.urgent')}
      advice={result.advice}
      message={t('urgent.message', { summary: result.summary })}
    />
  ) : (
    <UrgentHero title={t('emergency.title')} message={t('emergency.message')} />
  );
  return (
    <Screen
      hero={hero}
      heroVariant="urgent"
      footer={<UrgentCallButtons isEmergency={isEmergency} />}
    >
      {result ? (
        <DeliveryStatus sourceType={result.sourceType} sourceId={result.sourceId} />
      ) : (
        <Banner tone="warning" icon={Info} title={t('emergency.noAlert')}>
          <TeamHoursNotice />
        </Banner>
      )}
      <StepListCard
        title={t('urgent.instructions')}
        text={localizeText(emergencyInstructions)}
        tone="danger"
      />
      {result && <ActiveStopRuleBanners hasCallButton={false} />}
      <PhoneNumbersCard />
      {result?.sourceType === 'symptomReport' && <OpenReportButton reportId={result.sourceId} />}
    </Screen>
  );
}
