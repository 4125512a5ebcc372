import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasRedInteraction, type TreatmentEntry } from '../../../features/medications/treatment';
import type { RootNavigation } from '../../../features/navigation';
import { useFormatter } from '../../../shared/localisation';
import { Banner, Text } from '../../../shared/ui';
import { MedicationChangeCards } from '../../schedule/MedicationChangeCards';
import { MedicationAlerts } from '../MedicationAlerts';
import { AdherenceCard } from './AdherenceCard';
import { DetailCard } from './DetailCard';
import { DrugHeaderCard } from './DrugHeaderCard';
import { DrugInformation } from './DrugInformation';
import { OwnDrugActions } from './OwnDrugActions';
import { RegimenCard } from './RegimenCard';

/** Names what only the care team can do, and leads to them. */
function TeamOnlyNotice({ title, message }: { title?: string; message: string }): ReactElement {
  const { t } = useTranslation('medications');
  const navigation = useNavigation<RootNavigation>();
  return (
    <Banner
      icon={Lock}
      title={title}
      message={message}
      action={{
        label: t('detail.messageTeam'),
        icon: MessageCircle,
        onPress: () => navigation.popTo('Tabs', { screen: 'Messages' }),
      }}
    />
  );
}

export function DrugDetail({ entry }: { entry: TreatmentEntry }): ReactElement {
  const { t } = useTranslation('medications');
  const { localizeText } = useFormatter();
  const { medication, drug, check, isCurrent } = entry;
  const { prescriberName } = medication;
  return (
    <>
      <MedicationChangeCards medicationId={medication.id} />
      <MedicationAlerts entry={entry} />
      {medication.origin === 'patient' && hasRedInteraction(check) && (
        <TeamOnlyNotice title={t('detail.mistakeTitle')} message={t('detail.mistakeMessage')} />
      )}
      <DrugHeaderCard entry={entry} />
      <RegimenCard entry={entry} />
      {isCurrent && medication.origin === 'patient' && (
        <OwnDrugActions
          medicationId={medication.id}
          name={localizeText(check.name)}
          hasRedInteraction={hasRedInteraction(check)}
        />
      )}
      {medication.regimen.type !== 'asNeeded' && <AdherenceCard medicationId={medication.id} />}
      {drug ? (
        <DrugInformation drug={drug} check={isCurrent ? check : null} />
      ) : (
        <DetailCard title={t('detail.leaflet')} icon={BookOpen}>
          <Text>{t('detail.noInformation')}</Text>
        </DetailCard>
      )}
      {isCurrent && medication.origin === 'prescribed' && (
        <TeamOnlyNotice
          title={prescriberName ? t('detail.prescribedBy', { prescriberName }) : undefined}
          message={t('detail.locked')}
        />
      )}
    </>
  );
}
