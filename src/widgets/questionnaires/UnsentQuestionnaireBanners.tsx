import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertingDrafts } from '../../features/questionnaires/hooks';
import { useFormatter } from '../../shared/localisation';
import { Banner } from '../../shared/ui';
import { getAlertTone } from '../measurements/alertTone';
import { CallTeamButton } from '../symptoms/CallTeamButton';

export function UnsentQuestionnaireBanners(): ReactElement[] {
  const { t } = useTranslation(['questionnaires', 'symptoms']);
  const navigation = useNavigation();
  const { localizeText } = useFormatter();
  return useAlertingDrafts().map(({ content, alertLevel }) => (
    <Banner
      key={content.key}
      tone={getAlertTone(alertLevel)}
      icon={ListChecks}
      title={t('unsent.title', { title: localizeText(content.body.title) })}
      message={t(alertLevel === 'red' ? 'symptoms:draft.urgent' : 'unsent.message')}
      action={{
        label: t('unsent.action'),
        onPress: () => navigation.navigate('Questionnaire', { questionnaireKey: content.key }),
      }}
    >
      {alertLevel === 'red' && <CallTeamButton variant="danger" />}
    </Banner>
  ));
}
