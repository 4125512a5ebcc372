import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssignAlert, usePatientCareTeam, type Alert } from '../../features/professional/alerts';
import { useProfessional } from '../../features/professional/useProfessional';
import {
  Button,
  ButtonRow,
  ErrorBanner,
  OptionCard,
  QueryState,
  Sheet,
  SkeletonRows,
} from '../../shared/ui';

interface AssigneeOptionsProps {
  alert: Alert;
  onAssigned: () => void;
}

function AssigneeOptions({ alert, onAssigned }: AssigneeOptionsProps): ReactElement {
  const { t } = useTranslation(['professional', 'common']);
  const careTeamQuery = usePatientCareTeam(alert.patient.id);
  const { mutate, error, isPending } = useAssignAlert(alert);
  return (
    <QueryState query={careTeamQuery} skeleton={<SkeletonRows count={2} />} isCompact>
      {({ items: members }) => (
        <>
          {[...members, null].map(member => (
            <OptionCard
              key={member?.id ?? 'nobody'}
              title={member?.name ?? t('assignment.nobody')}
              description={member ? t(`common:roles.${member.role}`) : undefined}
              isSelected={member?.id === alert.assignee?.id}
              isDisabled={isPending}
              onPress={() => mutate(member?.id ?? null, { onSuccess: onAssigned })}
            />
          ))}
          <ErrorBanner error={error} />
        </>
      )}
    </QueryState>
  );
}

export function AlertAssignment({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('professional');
  const { professionalId } = useProfessional();
  const assignment = useAssignAlert(alert);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ButtonRow>
        {alert.assignee?.id !== professionalId && (
          <Button
            label={t('assignment.toMe')}
            variant="tinted"
            size="compact"
            onPress={() => assignment.mutateAsync(professionalId)}
          />
        )}
        <Button
          label={t('assignment.toColleague')}
          variant="secondary"
          size="compact"
          onPress={() => setIsSheetOpen(true)}
        />
      </ButtonRow>
      <Sheet
        isOpen={isSheetOpen}
        title={t('assignment.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <AssigneeOptions alert={alert} onAssigned={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}
