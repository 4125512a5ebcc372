import { Group, Text } from '@mantine/core';
import { ALERT_TONES, getLocalDate, type DrugBody } from '@senda/domain';
import { TriangleAlert } from 'lucide-react';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../../shared/format';
import { QueryState, SectionCard, StatusBadge } from '../../../shared/ui';
import { useDrugCatalogQuery } from '../useDrugCatalog';
import { listTableInteractions } from './listTableInteractions';

interface InteractionPreviewProps {
  drugId: string;
  body: DrugBody;
}

export function InteractionPreview({ drugId, body }: InteractionPreviewProps): ReactNode {
  const { t } = useTranslation('drugs');
  const { localize } = useFormat();
  const today = getLocalDate(useNow(), 'UTC');
  const catalogQuery = useDrugCatalogQuery();
  const publishedDrugs = catalogQuery.data?.drugs;
  const deferredBody = useDeferredValue(body);
  const interactions = useMemo(
    () => listTableInteractions(publishedDrugs ?? [], { ...deferredBody, id: drugId }, today),
    [publishedDrugs, deferredBody, drugId, today],
  );

  return (
    <SectionCard
      title={t('interactionPreview.title')}
      description={t('interactionPreview.description')}
    >
      <QueryState
        query={catalogQuery}
        isEmpty={() => interactions.length === 0}
        empty={<Text>{t('interactionPreview.empty')}</Text>}
      >
        {() => (
          <Group gap={6}>
            {interactions.map(({ medicationId, name, level }) => (
              <StatusBadge
                key={medicationId}
                tone={ALERT_TONES[level]}
                icon={level === 'red' ? TriangleAlert : undefined}
              >
                {localize(name)}
              </StatusBadge>
            ))}
          </Group>
        )}
      </QueryState>
    </SectionCard>
  );
}
