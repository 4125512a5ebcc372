import { Anchor, Button, Group, Text } from '@mantine/core';
import { calculateAge, joinTextParts } from '@senda/domain';
import { CloudOff, Download, MessageCircle } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormat } from '../../shared/format';
import { PageHeader, PersonAvatar, StatusBadge } from '../../shared/ui';
import { ExportModal } from './ExportModal';
import { usePatientRecord } from './usePatientRecord';

function PatientBadges(): ReactNode {
  const { t } = useTranslation('patientRecord');
  const { patient } = usePatientRecord();

  return (
    <>
      {patient.status !== 'active' && (
        <StatusBadge tone="warning">{t(`header.${patient.status}`)}</StatusBadge>
      )}
      {!patient.isActivated && <StatusBadge tone="primary">{t('header.notActivated')}</StatusBadge>}
      {patient.isSyncOverdue && (
        <StatusBadge tone="warning" icon={CloudOff}>
          {t('header.syncOverdue')}
        </StatusBadge>
      )}
    </>
  );
}

function PatientFacts(): ReactNode {
  const { t } = useTranslation('patientRecord');
  const { patient, today, isReadOnly } = usePatientRecord();
  const { formatRelative } = useFormat();
  const showsPhone = !isReadOnly && patient.phone !== '';

  return (
    <>
      <Text>
        {joinTextParts([
          t('header.age', { count: calculateAge(patient.birthDate, today) }),
          t('header.recordNumber', { recordNumber: patient.recordNumber }),
          patient.cardiacGroup && t('header.cardiacGroup'),
          patient.lastSyncAt && t('header.lastSync', { time: formatRelative(patient.lastSyncAt) }),
        ])}
      </Text>
      <Group gap="2px 12px">
        {patient.diagnosis && <Text>{patient.diagnosis}</Text>}
        {patient.allergies && (
          <Text fw={600} c="var(--senda-text)">
            {t('header.allergies', { allergies: patient.allergies })}
          </Text>
        )}
        {showsPhone && (
          <Anchor href={`tel:${patient.phone.replace(/[^\d+]/g, '')}`}>{patient.phone}</Anchor>
        )}
      </Group>
    </>
  );
}

export function RecordHeader(): ReactNode {
  const { t } = useTranslation('patientRecord');
  const { patient, isReadOnly } = usePatientRecord();
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <>
      <PageHeader
        title={patient.name}
        documentTitle={t(isReadOnly ? 'ownTitle' : 'title')}
        leading={<PersonAvatar name={patient.name} size={56} />}
        badges={<PatientBadges />}
        description={<PatientFacts />}
        actions={
          <>
            <Button
              variant={isReadOnly ? 'filled' : 'default'}
              leftSection={<Download size={18} />}
              onClick={() => setIsExportOpen(true)}
            >
              {t('header.export')}
            </Button>
            {!isReadOnly && (
              <Button
                component={Link}
                to="messages"
                variant="default"
                leftSection={<MessageCircle size={18} />}
              >
                {t('header.message')}
              </Button>
            )}
            {!isReadOnly && patient.status !== 'discharged' && (
              <Button component={Link} to="treatment?action=prescribe">
                {t('header.prescribe')}
              </Button>
            )}
          </>
        }
      />
      {isExportOpen && <ExportModal onClose={() => setIsExportOpen(false)} />}
    </>
  );
}
