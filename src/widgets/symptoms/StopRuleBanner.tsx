import type { StopRule } from '@senda/domain';
import OctagonPause from 'lucide-react-native/icons/octagon-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../shared/localisation';
import { Banner } from '../../shared/ui';
import { CallTeamButton } from './CallTeamButton';

interface StopRuleBannerProps {
  rule: StopRule;
  /** Set it to false on a screen that has a call button of its own. */
  hasCallButton?: boolean;
}

export function StopRuleBanner({ rule, hasCallButton = true }: StopRuleBannerProps): ReactElement {
  const { t } = useTranslation('symptoms');
  const { localizeText } = useFormatter();
  return (
    <Banner
      tone="danger"
      icon={OctagonPause}
      title={t('stopRule.title', { drugName: localizeText(rule.drugName) })}
      message={localizeText(rule.text)}
    >
      {hasCallButton && <CallTeamButton variant="danger" />}
    </Banner>
  );
}
