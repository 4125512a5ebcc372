import { MEASUREMENT_LIMITS } from '@senda/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ScaleField } from '../../shared/ui';

interface PainScaleProps {
  value: number | null;
  error?: string;
  onChange: (value: number) => void;
}

export function PainScale(props: PainScaleProps): ReactElement {
  const { t } = useTranslation('measurements');
  const { min, max } = MEASUREMENT_LIMITS.pain;
  return (
    <Card>
      <ScaleField
        {...props}
        label={t('types.pain')}
        min={min}
        max={max}
        minLabel={t('entry.noPain')}
        maxLabel={t('entry.worstPain')}
      />
    </Card>
  );
}
