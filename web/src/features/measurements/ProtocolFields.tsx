import {
  ALERT_TONES,
  DECIMAL_THRESHOLD_NAMES,
  DEFAULT_THRESHOLDS,
  FINDING_ACTIONS,
  MEASUREMENT_FINDING_LABELS,
  STRICTEST_THRESHOLDS,
  type FindingAction,
  type MeasurementType,
  type ThresholdName,
} from '@senda/domain';
import { NumberInput, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../shared/content';
import { useFormat } from '../../shared/format';
import { LocalizedTextInput } from '../../shared/forms';
import { SectionCard, StatusBadge, type Tone } from '../../shared/ui';
import { PROTOCOL_SECTIONS } from './protocolLayout';

type ProtocolFormProps = Pick<ContentFieldsProps<'measurementProtocol'>, 'form'>;

export const TONES_BY_ACTION: Record<FindingAction, Tone> = {
  ...ALERT_TONES,
  follow_up: 'primary',
  advice: 'primary',
};

function ThresholdInput({ form, name }: ProtocolFormProps & { name: ThresholdName }): ReactNode {
  const { t } = useTranslation('measurements');
  const { language, formatNumber } = useFormat();
  const isDecimal = DECIMAL_THRESHOLD_NAMES.includes(name);
  const limits = [DEFAULT_THRESHOLDS[name], STRICTEST_THRESHOLDS[name]];
  return (
    <NumberInput
      label={t(`editor.thresholds.${name}`)}
      description={t('editor.allowedRange', {
        min: formatNumber(Math.min(...limits), isDecimal ? 1 : 0),
        max: formatNumber(Math.max(...limits), isDecimal ? 1 : 0),
      })}
      inputWrapperOrder={['label', 'input', 'description', 'error']}
      step={isDecimal ? 0.1 : 1}
      decimalScale={1}
      decimalSeparator={language === 'es' ? ',' : '.'}
      allowNegative={false}
      {...form.getInputProps(`thresholds.${name}`)}
    />
  );
}

interface StepCardProps extends ProtocolFormProps {
  path: string;
  title: string;
  action: FindingAction;
}

function StepCard({ form, path, title, action }: StepCardProps): ReactNode {
  const { t } = useTranslation('measurements');
  return (
    <SectionCard
      title={title}
      actions={
        <StatusBadge tone={TONES_BY_ACTION[action]}>{t(`editor.actions.${action}`)}</StatusBadge>
      }
    >
      <Stack>
        <LocalizedTextInput
          label={t('editor.stepTitle')}
          {...form.getInputProps(`${path}.title`)}
        />
        <LocalizedTextInput
          label={t('editor.stepAdvice')}
          multiline
          {...form.getInputProps(`${path}.advice`)}
        />
      </Stack>
    </SectionCard>
  );
}

export function MeasurementTypeFields({
  form,
  type,
}: ProtocolFormProps & { type: MeasurementType }): ReactNode {
  const { t } = useTranslation('measurements');
  const { localize } = useFormat();
  const { thresholds, findings } = PROTOCOL_SECTIONS[type];
  return (
    <>
      <SectionCard
        title={t('editor.thresholdsTitle')}
        description={t('editor.thresholdsDescription')}
      >
        <SimpleGrid minColWidth="11rem">
          {thresholds.map(name => (
            <ThresholdInput key={name} form={form} name={name} />
          ))}
        </SimpleGrid>
      </SectionCard>
      {findings.map(finding => (
        <StepCard
          key={finding}
          form={form}
          path={`steps.${finding}`}
          title={localize(MEASUREMENT_FINDING_LABELS[finding])}
          action={FINDING_ACTIONS[finding]}
        />
      ))}
    </>
  );
}

export function SharedTextFields({ form }: ProtocolFormProps): ReactNode {
  const { t } = useTranslation('measurements');
  return (
    <>
      <SectionCard title={t('editor.followUpTitle')} description={t('editor.followUpDescription')}>
        <LocalizedTextInput
          label={t('editor.followUpQuestion')}
          multiline
          {...form.getInputProps('followUpQuestion')}
        />
      </SectionCard>
      <StepCard form={form} path="unwellStep" title={t('editor.unwellTitle')} action="red" />
      <SectionCard title={t('editor.rejectedTitle')} description={t('editor.rejectedDescription')}>
        <LocalizedTextInput
          label={t('editor.stepAdvice')}
          multiline
          {...form.getInputProps('rejectedValueAdvice')}
        />
      </SectionCard>
    </>
  );
}
