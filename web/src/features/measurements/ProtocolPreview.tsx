import {
  FINDING_ACTIONS,
  MEASUREMENT_FINDING_LABELS,
  type MeasurementProtocol,
} from '@senda/domain';
import { Paper, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { getToneTint } from '../../shared/theme';
import { SectionCard } from '../../shared/ui';
import { TONES_BY_ACTION } from './ProtocolFields';
import { PROTOCOL_SECTIONS, type ProtocolSectionName } from './protocolLayout';

interface ProtocolPreviewProps {
  protocol: MeasurementProtocol;
  section: ProtocolSectionName;
}

export function ProtocolPreview({ protocol, section }: ProtocolPreviewProps): ReactNode {
  const { t } = useTranslation('measurements');
  const { localize } = useFormat();
  const previews =
    section === 'shared'
      ? [{ label: t('editor.unwellTitle'), step: protocol.unwellStep, tone: TONES_BY_ACTION.red }]
      : PROTOCOL_SECTIONS[section].findings.map(finding => ({
          label: localize(MEASUREMENT_FINDING_LABELS[finding]),
          step: protocol.steps[finding],
          tone: TONES_BY_ACTION[FINDING_ACTIONS[finding]],
        }));

  return (
    <SectionCard title={t('editor.previewTitle')}>
      <Stack>
        {previews.map(({ label, step, tone }) => (
          <div key={label}>
            <Text size="xs" c="dimmed" mb={4}>
              {label}
            </Text>
            <Paper bg={getToneTint(tone)} p="md">
              <Text fw={600}>{localize(step.title)}</Text>
              <Text>{localize(step.advice)}</Text>
            </Paper>
          </div>
        ))}
      </Stack>
    </SectionCard>
  );
}
