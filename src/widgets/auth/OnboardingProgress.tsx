import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StepProgress } from '../../shared/ui';

const STEP_COUNT = 3;

export function OnboardingProgress({ step }: { step: number }): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <StepProgress progress={step / STEP_COUNT} label={t('step', { step, stepCount: STEP_COUNT })} />
  );
}
