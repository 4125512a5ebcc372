import { Button, Group, Skeleton, Stack, Text } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import { getNextCodeKind } from '@senda/domain';
import { useQuery } from '@tanstack/react-query';
import { KeyRound } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys } from '../../shared/api';
import { QueryState, SectionCard } from '../../shared/ui';
import { CodeActionDialog, type CodeAction } from './CodeActionDialog';
import { CodeStatus } from './CodeStatus';

export function AppAccessCard({ patient }: { patient: Schemas['PatientDetails'] }): ReactNode {
  const { t } = useTranslation('accessCodes');
  const [action, setAction] = useState<CodeAction | null>(null);
  const codesQuery = useQuery({
    queryKey: queryKeys.patient(patient.id, 'latestCode'),
    queryFn: () =>
      api.get('/patients/{patientId}/codes', {
        params: { patientId: patient.id },
        query: { limit: 1 },
      }),
  });
  const kind = getNextCodeKind(patient);

  return (
    <SectionCard title={t('appAccess.title')} description={t(`appAccess.descriptions.${kind}`)}>
      <QueryState query={codesQuery} isCompact skeleton={<Skeleton height={40} radius="xl" />}>
        {({ items: [latestCode] }) => (
          <Stack>
            {latestCode && (
              <Stack gap={6}>
                <Text fw={600}>{t(`kinds.${latestCode.kind}`)}</Text>
                <CodeStatus code={latestCode} />
              </Stack>
            )}
            <Group gap="xs">
              <Button
                variant="default"
                leftSection={<KeyRound size={18} />}
                onClick={() => setAction({ type: 'issue', patient })}
              >
                {t(`issue.actions.${kind}`)}
              </Button>
              {latestCode?.status === 'issued' && (
                <Button
                  variant="subtle"
                  color="danger"
                  onClick={() => setAction({ type: 'revoke', patient, codeId: latestCode.id })}
                >
                  {t('revoke.action')}
                </Button>
              )}
            </Group>
          </Stack>
        )}
      </QueryState>
      {action && <CodeActionDialog action={action} onClose={() => setAction(null)} />}
    </SectionCard>
  );
}
