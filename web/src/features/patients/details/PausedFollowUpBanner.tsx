import { Button } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import { CirclePause } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/ui';
import { StatusModal } from './StatusModal';

/** Shows on every tab, since a pause that outlasts the admission leaves the patient without reminders. */
export function PausedFollowUpBanner({
  patient,
}: {
  patient: Schemas['PatientDetails'];
}): ReactNode {
  const { t } = useTranslation('patients');
  const [isModalOpen, setIsModalOpen] = useState(false);

  return (
    <>
      <Banner
        tone="warning"
        icon={CirclePause}
        actions={
          <Button variant="default" onClick={() => setIsModalOpen(true)}>
            {t('status.actions.active')}
          </Button>
        }
      >
        {t('status.descriptions.paused')}
      </Banner>
      {isModalOpen && (
        <StatusModal patient={patient} status="active" onClose={() => setIsModalOpen(false)} />
      )}
    </>
  );
}
