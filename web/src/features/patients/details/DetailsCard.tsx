import { Anchor, Button, SimpleGrid, Text } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import { Pencil } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimeZone, useFormat } from '../../../shared/format';
import { SectionCard } from '../../../shared/ui';
import { EditPatientModal } from '../form/EditPatientModal';

interface DetailsCardProps {
  patient: Schemas['PatientDetails'];
  isReadOnly: boolean;
}

export function DetailsCard({ patient, isReadOnly }: DetailsCardProps): ReactNode {
  const { t } = useTranslation(['patients', 'common']);
  const { formatDate } = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const rows = [
    ['name', patient.name],
    ['recordNumber', patient.recordNumber],
    ['birthDate', formatDate(patient.birthDate)],
    ['phone', patient.phone && <Anchor href={`tel:${patient.phone}`}>{patient.phone}</Anchor>],
    ['diagnosis', patient.diagnosis],
    ['allergies', patient.allergies],
    ['language', t(`common:language.${patient.language}`)],
    ['timeZone', formatTimeZone(patient.timeZone)],
    ['cardiacGroup', t(patient.cardiacGroup ? 'details.yes' : 'details.no')],
    [
      'consent',
      patient.consentAt &&
        t('details.consentGiven', {
          date: formatDate(patient.consentAt),
          version: patient.consentVersion,
        }),
    ],
  ] as const;

  return (
    <SectionCard
      title={t('details.title')}
      actions={
        !isReadOnly && (
          <Button
            variant="default"
            leftSection={<Pencil size={16} />}
            onClick={() => setIsEditing(true)}
          >
            {t('details.edit')}
          </Button>
        )
      }
    >
      <SimpleGrid component="dl" cols={2} m={0}>
        {rows.map(([field, value]) => (
          <div key={field}>
            <Text component="dt" size="xs" c="dimmed">
              {t(`fields.${field}`)}
            </Text>
            <Text
              component="dd"
              fw={value ? 500 : undefined}
              c={value ? undefined : 'dimmed'}
              style={{ whiteSpace: 'pre-line' }}
            >
              {value || t('details.notRecorded')}
            </Text>
          </div>
        ))}
      </SimpleGrid>
      {isEditing && <EditPatientModal patient={patient} onClose={() => setIsEditing(false)} />}
    </SectionCard>
  );
}
