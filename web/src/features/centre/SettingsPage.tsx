import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { FormSkeleton, QueryState, showSuccessToast } from '../../shared/ui';
import { SectionLayout, useSectionParam } from './SectionLayout';
import { ApprovalRecord } from './sections/approval';
import { ConsentTermsForm } from './sections/ConsentTermsForm';
import { ContactForm } from './sections/ContactForm';
import { EmergencyInstructionsForm } from './sections/EmergencyInstructionsForm';
import { SecurityForm } from './sections/security';
import { useCentreSettings } from './useCentreSettings';

const SECTION_COMPONENTS = {
  contact: ContactForm,
  emergency: EmergencyInstructionsForm,
  consent: ConsentTermsForm,
  security: SecurityForm,
  approval: ApprovalRecord,
};

export function SettingsPage(): ReactNode {
  const { t } = useTranslation('centre');
  const settingsQuery = useCentreSettings();
  const section = useSectionParam();

  if (!section) {
    return <Navigate to="/centre/settings/contact" replace />;
  }
  if (settingsQuery.data?.contentApprovedAt === null) {
    return <Navigate to="/setup" replace />;
  }
  const SectionComponent = SECTION_COMPONENTS[section];
  return (
    <SectionLayout basePath="/centre/settings" section={section}>
      <QueryState query={settingsQuery} skeleton={<FormSkeleton />}>
        {settings => (
          <SectionComponent settings={settings} onSaved={() => showSuccessToast(t('saved'))} />
        )}
      </QueryState>
    </SectionLayout>
  );
}
