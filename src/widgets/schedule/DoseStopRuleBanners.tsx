import { createLocalizedText } from '@senda/domain';
import type { ReactElement } from 'react';
import { useDoseStopRules } from '../../features/schedule/doseStopRules';
import { useFormatter } from '../../shared/localisation';
import { StopRuleBanner } from '../symptoms/StopRuleBanner';

/** Drugs with the same advice, such as the two of a red interaction, share one banner. */
export function DoseStopRuleBanners(): ReactElement {
  const { formatList, localizeText } = useFormatter();
  const rules = useDoseStopRules();
  const rulesByText = new Map(rules.map(rule => [localizeText(rule.text), rule]));
  return (
    <>
      {[...rulesByText].map(([text, rule]) => {
        const names = rules
          .filter(other => localizeText(other.text) === text)
          .map(other => localizeText(other.drugName));
        const drugName = createLocalizedText(() => formatList(names));
        return <StopRuleBanner key={text} rule={{ ...rule, drugName }} />;
      })}
    </>
  );
}
