import type { ReactElement } from 'react';
import { useActiveStopRules } from '../../features/symptoms/hooks';
import { StopRuleBanner } from './StopRuleBanner';

export function ActiveStopRuleBanners({ hasCallButton }: { hasCallButton: boolean }): ReactElement {
  const { data: rules = [] } = useActiveStopRules();
  return (
    <>
      {rules.map(rule => (
        <StopRuleBanner key={rule.drugId} rule={rule} hasCallButton={hasCallButton} />
      ))}
    </>
  );
}
