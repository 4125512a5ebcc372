import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../features/navigation';
import { useCentre } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { Banner, Button, Card, Screen, Text, usePhoneCall } from '../../shared/ui';
import { ActiveStopRuleBanners } from '../../widgets/symptoms/ActiveStopRuleBanners';
import { CallTeamButton } from '../../widgets/symptoms/CallTeamButton';
import { DeliveryStatus } from '../../widgets/symptoms/DeliveryStatus';
import { OpenReportButton } from '../../widgets/symptoms/OpenReportButton';
import { PhoneNumbersCard } from '../../widgets/symptoms/PhoneNumbersCard';
import { StepListCard } from '../../widgets/symptoms/StepListCard';
import { TeamHoursNotice } from '../../widgets/symptoms/TeamHoursNotice';
import { UrgentHero } from '../../widgets/symptoms/UrgentHero';

/** Without a result it reads no patient record, so it also works for a locked one. */
export function UrgentScreen({ route: { params: result } }: ScreenProps<'Urgent'>): ReactElement {
  const { t } = useTranslation('symptoms');
  const { localizeText } = useFormatter();
  const centre = useCentre();
  const callNumber = usePhoneCall();
  return (
    <Screen
      hero={
        result ? (
          <UrgentHero
            title={t('headlines.urgent')}
            message={t('urgent.message', { summary: result.summary })}
          />
        ) : (
          <UrgentHero title={t('emergency.title')} message={t('emergency.message')} />
        )
      }
      footer={
        <>
          <CallTeamButton variant="danger" />
          <Button
            label={t('urgent.callEmergency')}
            variant="secondary"
            onPress={() => callNumber(centre.emergencyPhone)}
          />
        </>
      }
    >
      {result ? (
        <>
          <DeliveryStatus sourceType={result.sourceType} sourceId={result.sourceId} />
          {result.advice !== '' && (
            <Card>
              <Text variant="bodyStrong">{result.advice}</Text>
            </Card>
          )}
          <ActiveStopRuleBanners hasCallButton={false} />
        </>
      ) : (
        <Banner tone="warning" icon={Info} title={t('emergency.noAlert')}>
          <TeamHoursNotice />
        </Banner>
      )}
      <StepListCard
        title={t('urgent.instructions')}
        text={localizeText(centre.emergencyInstructions)}
        tone="danger"
      />
      <PhoneNumbersCard />
      {result?.sourceType === 'symptomReport' && <OpenReportButton reportId={result.sourceId} />}
    </Screen>
  );
}
