import { Anchor, Group, Text } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import type { TFunction } from 'i18next';
import { CalendarClock, EyeOff, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import type { Tone } from '../../../shared/ui';

type Treatment = Schemas['PatientListItem']['treatments'][number];

function describeProgress(
  { phase, cycle, regimenType }: Treatment,
  t: TFunction<'patients'>,
): string {
  if (phase === 'held' || phase === 'upcoming') {
    return t(`treatment.${phase}`);
  }
  if (cycle) {
    return t(cycle.isRestDay ? 'treatment.restDay' : 'treatment.cycleDay', cycle);
  }
  return t(
    regimenType === 'asNeeded' || regimenType === 'weekdays'
      ? `treatment.${regimenType}`
      : 'treatment.continuous',
  );
}

export function TreatmentCell({ patient }: { patient: Schemas['PatientListItem'] }): ReactNode {
  const { t } = useTranslation('patients');
  const { localize, formatDate } = useFormat();
  const { treatments, status, phone } = patient;
  const [mainTreatment] = treatments;

  return (
    <>
      <Text c={mainTreatment ? undefined : 'dimmed'}>
        {mainTreatment ? localize(mainTreatment.name) : t('treatment.none')}
        {treatments.length > 1 && (
          <Text span size="xs" c="dimmed">{`\u00a0+${treatments.length - 1}`}</Text>
        )}
      </Text>
      <Text size="xs" c="dimmed">
        {status === 'active'
          ? mainTreatment && describeProgress(mainTreatment, t)
          : t(`statuses.${status}`)}
      </Text>
      {status !== 'discharged' &&
        treatments.map(
          ({ medicationId, name, endDate, isEndingSoon }, index) =>
            isEndingSoon &&
            endDate && (
              <Flag key={medicationId} icon={CalendarClock} tone="warning">
                {t(index === 0 ? 'treatment.ends' : 'treatment.otherEnds', {
                  name: localize(name),
                  date: formatDate(endDate, 'short'),
                })}
              </Flag>
            ),
        )}
      {patient.unseenChangeCount > 0 && (
        <>
          <Flag icon={EyeOff} tone="accent">
            {t('treatment.changeNotSeen')}
          </Flag>
          {/* Until the phone syncs it keeps the old reminders, so the team may have to telephone. */}
          {phone && (
            <Anchor href={`tel:${phone}`} size="xs">
              {phone}
            </Anchor>
          )}
        </>
      )}
    </>
  );
}

function Flag({
  icon: Icon,
  tone,
  children,
}: {
  icon: LucideIcon;
  tone: Tone;
  children: ReactNode;
}): ReactNode {
  return (
    <Group gap={4} wrap="nowrap" c={tone} fz="xs" fw={600}>
      <Icon size={14} />
      {children}
    </Group>
  );
}
