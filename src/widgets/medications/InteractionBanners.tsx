import type { InteractionCheck } from '@senda/domain';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Copy from 'lucide-react-native/icons/copy';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlertDelivery } from '../../features/medications/useAlertDelivery';
import { useFormatter } from '../../shared/localisation';
import { Banner } from '../../shared/ui';
import { CallTeamButton } from '../symptoms/CallTeamButton';

interface InteractionBannersProps {
  check: InteractionCheck;
  /** `unsaved` is for a drug that is still in the form. */
  delivery: AlertDelivery | 'unsaved';
  hasExplanations?: boolean;
}

/** Renders nothing when the check found nothing. */
export function InteractionBanners({
  check,
  delivery,
  hasExplanations = true,
}: InteractionBannersProps): ReactElement {
  const { t } = useTranslation('medications');
  const { localizeText, formatList } = useFormatter();
  const redInteractions = check.interactions.filter(({ level }) => level === 'red');
  const amberInteractions = check.interactions.filter(({ level }) => level === 'amber');
  const explanations = hasExplanations
    ? amberInteractions.map(item => localizeText(item.explanation))
    : [];
  const deliveryText = t(`interactions.delivery.${delivery}`);
  // "Do not stop" would contradict a red banner, and a drug in the form may not be started yet.
  const advice =
    redInteractions.length > 0 || delivery === 'unsaved'
      ? deliveryText
      : `${deliveryText} ${t('interactions.doNotStop')}`;
  const formatNames = (medications: InteractionCheck['duplicates']): string =>
    formatList(medications.map(({ name }) => localizeText(name)));

  return (
    <>
      {redInteractions.map(({ medicationId, name, explanation }) => (
        <Banner
          key={medicationId}
          tone="danger"
          icon={OctagonAlert}
          title={t('interactions.red', { name: localizeText(name) })}
          message={localizeText(explanation)}
        >
          <CallTeamButton variant="danger" />
        </Banner>
      ))}
      {amberInteractions.length > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('interactions.amber', { names: formatNames(amberInteractions) })}
          message={[...explanations, advice].join('\n')}
        />
      )}
      {check.duplicates.length > 0 && (
        <Banner
          tone="warning"
          icon={Copy}
          title={t('interactions.duplicate')}
          message={`${t('interactions.duplicateDetail', { names: formatNames(check.duplicates) })} ${deliveryText}`}
        />
      )}
      {!check.isChecked && (
        <Banner
          tone="accent"
          icon={CircleQuestionMark}
          title={t('interactions.notChecked')}
          message={`${t('interactions.notCheckedDetail')} ${deliveryText}`}
        />
      )}
    </>
  );
}
