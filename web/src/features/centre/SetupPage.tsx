import { Button, Group, Stack } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Navigate, useNavigate } from 'react-router';
import { useCentre } from '../../shared/session';
import { EmptyState, FormSkeleton, PageHeader, QueryState, SectionCard } from '../../shared/ui';
import { SectionLayout, SECTIONS, useSectionParam, type Section } from './SectionLayout';
import { ApprovalForm } from './sections/approval';
import { ConsentTermsForm } from './sections/ConsentTermsForm';
import { ContactForm } from './sections/ContactForm';
import { EmergencyInstructionsForm } from './sections/EmergencyInstructionsForm';
import { TotpSwitch } from './sections/security';
import { useCentreSettings, type CentreSettings } from './useCentreSettings';

/** Where an interrupted first run resumes, and the furthest step that its saved values allow. */
function getProgress({ urgentPhone, consentVersion }: CentreSettings): {
  resumeAt: Section;
  limit: Section;
} {
  if (urgentPhone === '') {
    return { resumeAt: 'contact', limit: 'contact' };
  }
  return consentVersion === 0
    ? { resumeAt: 'emergency', limit: 'consent' }
    : { resumeAt: 'security', limit: 'approval' };
}

export function SetupPage(): ReactNode {
  const { t } = useTranslation('centre');
  const { name } = useCentre();
  const settingsQuery = useCentreSettings();

  return (
    <>
      <PageHeader
        title={t('setup.title', { name })}
        description={settingsQuery.data?.contentApprovedAt === null && t('setup.description')}
      />
      <QueryState
        query={settingsQuery}
        skeleton={
          <SectionCard>
            <FormSkeleton />
          </SectionCard>
        }
      >
        {settings =>
          settings.contentApprovedAt ? <SetupComplete /> : <SetupSteps settings={settings} />
        }
      </QueryState>
    </>
  );
}

function SetupSteps({ settings }: { settings: CentreSettings }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const section = useSectionParam();
  // Saved with the approval, so that enrolling an authenticator does not interrupt the steps.
  const [isTotpRequired, setIsTotpRequired] = useState(true);
  const { resumeAt, limit } = getProgress(settings);

  if (!section || SECTIONS.indexOf(section) > SECTIONS.indexOf(limit)) {
    return <Navigate to={`/setup/${resumeAt}`} replace />;
  }
  const openNextStep = (): void =>
    void navigate(`/setup/${SECTIONS[SECTIONS.indexOf(section) + 1]}`);
  const formProps = { settings, onSaved: openNextStep };

  return (
    <SectionLayout basePath="/setup" section={section} isSequential>
      {section === 'contact' && <ContactForm {...formProps} />}
      {section === 'emergency' && <EmergencyInstructionsForm {...formProps} />}
      {section === 'consent' && <ConsentTermsForm {...formProps} />}
      {section === 'security' && (
        <Stack gap="xl">
          <TotpSwitch
            checked={isTotpRequired}
            onChange={event => setIsTotpRequired(event.currentTarget.checked)}
          />
          <Button ml="auto" onClick={openNextStep}>
            {t('actions.continue')}
          </Button>
        </Stack>
      )}
      {section === 'approval' && <ApprovalForm isTotpRequired={isTotpRequired} />}
    </SectionLayout>
  );
}

function SetupComplete(): ReactNode {
  const { t } = useTranslation('centre');

  return (
    <SectionCard>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('setup.completeTitle')}
        description={t('setup.completeDescription')}
        action={
          <Group gap="sm" justify="center">
            <Button component={Link} to="/patients" variant="default">
              {t('setup.openPatients')}
            </Button>
            <Button component={Link} to="/centre/staff">
              {t('setup.inviteTeam')}
            </Button>
          </Group>
        }
      />
    </SectionCard>
  );
}
