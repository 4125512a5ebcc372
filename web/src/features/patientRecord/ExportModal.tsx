import { Button, Group, Modal, Skeleton, Stack, Text } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { FileJson, Printer } from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useErrorToast } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { QueryState } from '../../shared/ui';
import classes from './ExportModal.module.css';
import { PeriodControl } from './PeriodControl';
import { getPeriodDates } from './periods';
import { usePatientRecord } from './usePatientRecord';

function saveBlob(blob: Blob, fileName: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export function ExportModal({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('patientRecord');
  const { patient, today, periodName: initialPeriodName } = usePatientRecord();
  const { language } = useFormat();
  const { showError, hideError } = useErrorToast();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [periodName, setPeriodName] = useState(initialPeriodName);
  const query = { patientId: patient.id, language };
  const period = getPeriodDates(periodName, today);

  const summaryQuery = useQuery({
    // Outside the patient's key: each fetch is audited as an export, so a sync must not repeat it.
    queryKey: ['summary', query, period],
    queryFn: () => api.get('/export/summary', { query: { ...query, ...period } }),
    staleTime: Infinity,
    gcTime: 0,
  });
  const bundleDownload = useMutation({
    mutationFn: () => api.download('/export/fhir', { query }),
    onSuccess: blob => saveBlob(blob, `senda-fhir-${today}.json`),
    onMutate: hideError,
    onError: showError,
  });

  return (
    <Modal opened onClose={onClose} title={t('export.title')} size="56rem">
      <Stack gap="md">
        <Group justify="space-between" gap="sm">
          <PeriodControl value={periodName} onChange={setPeriodName} />
          <Button
            leftSection={<Printer size={18} />}
            disabled={!summaryQuery.data}
            onClick={() => frameRef.current?.contentWindow?.print()}
          >
            {t('export.print')}
          </Button>
        </Group>
        <QueryState query={summaryQuery} skeleton={<Skeleton className={classes.preview} />}>
          {({ html }) => (
            // Printing needs both permissions. Scripts stay forbidden.
            <iframe
              ref={frameRef}
              title={t('export.preview')}
              srcDoc={html}
              sandbox="allow-same-origin allow-modals"
              className={classes.preview}
            />
          )}
        </QueryState>
        <Group justify="space-between" gap="sm">
          <Text c="dimmed" flex="1 1 16rem">
            {t('export.fhirHint')}
          </Text>
          <Button
            variant="default"
            leftSection={<FileJson size={18} />}
            loading={bundleDownload.isPending}
            onClick={() => bundleDownload.mutate()}
          >
            {t('export.fhir')}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
