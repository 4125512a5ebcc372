import { Button } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import { UserPlus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, DataTable, QueryState, SectionCard } from '../../shared/ui';
import { CoverModal } from './CoverModal';
import { EndCoverDialog } from './EndCoverDialog';
import { DeactivationModal, HandoverModal } from './handoverModals';
import { ReactivationDialog, StaffCodeDialog } from './staffDialogs';
import { EditStaffModal, InviteStaffModal } from './staffFormModals';
import { StaffRow, type StaffAction } from './StaffRow';
import { useStaff } from './useStaff';

const COLUMNS = ['name', 'role', 'status', 'patients'] as const;
const ACTION_DIALOGS = {
  edit: EditStaffModal,
  issueCode: StaffCodeDialog,
  arrangeCover: CoverModal,
  endCover: EndCoverDialog,
  handOver: HandoverModal,
  deactivate: DeactivationModal,
  reactivate: ReactivationDialog,
};

export function StaffPage(): ReactNode {
  const { t } = useTranslation('staff');
  const [isInviting, setIsInviting] = useState(false);
  const [selection, setSelection] = useState<{
    action: StaffAction;
    member: Schemas['StaffMember'];
  } | null>(null);
  const staffQuery = useStaff();
  const administrators = staffQuery.data?.items.filter(
    member => member.isAdministrator && member.status === 'active',
  );
  const ActionDialog = selection && ACTION_DIALOGS[selection.action];

  return (
    <>
      {administrators?.length === 1 && <Banner tone="primary">{t('soleAdministrator')}</Banner>}
      <SectionCard
        title={t('title')}
        description={t('description')}
        actions={
          <Button leftSection={<UserPlus size={18} />} onClick={() => setIsInviting(true)}>
            {t('invite.title')}
          </Button>
        }
      >
        <QueryState query={staffQuery}>
          {({ items }) => (
            <DataTable
              label={t('title')}
              columns={COLUMNS.map(column => t(`columns.${column}`))}
              hasActions
            >
              {items.map(member => (
                <StaffRow
                  key={member.id}
                  member={member}
                  onSelectAction={action => setSelection({ action, member })}
                />
              ))}
            </DataTable>
          )}
        </QueryState>
      </SectionCard>
      {isInviting && <InviteStaffModal onClose={() => setIsInviting(false)} />}
      {ActionDialog && (
        <ActionDialog member={selection.member} onClose={() => setSelection(null)} />
      )}
    </>
  );
}
