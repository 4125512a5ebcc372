import { List, Stack } from '@mantine/core';
import {
  ACTION_TONES,
  requiresEmergencyServices,
  splitSteps,
  type Language,
  type SymptomEvaluation,
} from '@senda/domain';
import { OctagonPause } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../shared/ui';

interface AdviceSummaryProps {
  evaluation: SymptomEvaluation;
  language: Language;
}

export function AdviceSummary({ evaluation, language }: AdviceSummaryProps): ReactNode {
  const { t } = useTranslation('symptoms');
  const { action, advice, stopRules, selfCareSteps } = evaluation;

  return (
    <Stack gap="xs">
      <Banner
        tone={ACTION_TONES[action]}
        title={t(requiresEmergencyServices(evaluation) ? 'emergency' : `actions.${action}`)}
      >
        {advice[language]}
      </Banner>
      {stopRules.map(rule => (
        <Banner
          key={rule.drugId}
          tone="danger"
          icon={OctagonPause}
          title={t('stopRule', { drugName: rule.drugName[language] })}
        >
          {rule.text[language]}
        </Banner>
      ))}
      {selfCareSteps && (
        <List type="ordered" size="sm" spacing={4} mt={4}>
          {splitSteps(selfCareSteps[language]).map((step, index) => (
            <List.Item key={index}>{step}</List.Item>
          ))}
        </List>
      )}
    </Stack>
  );
}
