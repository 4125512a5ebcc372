import { joinTextParts, RECORD_TEXTS, type DoseCell, type SymptomCell } from '@senda/domain';
import {
  Check,
  Dot,
  Minus,
  OctagonPause,
  Pause,
  Percent,
  SkipForward,
  TriangleAlert,
  X,
  type LucideIcon,
} from 'lucide-react';
import type { CSSProperties, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormat } from '../../../shared/format';
import { getToneColor, getToneTint } from '../../../shared/theme';
import type { Tone } from '../../../shared/ui';
import classes from './overview.module.css';

const DOSE_APPEARANCES: Record<DoseCell['status'], { icon: LucideIcon; tone: Tone }> = {
  none: { icon: Minus, tone: 'neutral' },
  pending: { icon: Dot, tone: 'primary' },
  taken: { icon: Check, tone: 'success' },
  partial: { icon: Percent, tone: 'warning' },
  skipped: { icon: SkipForward, tone: 'warning' },
  missed: { icon: X, tone: 'danger' },
  withheld: { icon: OctagonPause, tone: 'accent' },
  held: { icon: Pause, tone: 'accent' },
  unexpected: { icon: TriangleAlert, tone: 'danger' },
};

function getToneStyle(tone: Tone): CSSProperties {
  return { color: getToneColor(tone), background: getToneTint(tone) };
}

interface DoseMarkProps {
  status: DoseCell['status'];
  /** Without it the mark is decorative, as in the legend. */
  label?: string;
  /** Replaces the status icon. */
  value?: number | null;
}

export function DoseMark({ status, label, value }: DoseMarkProps): ReactNode {
  const { icon: Icon, tone } = DOSE_APPEARANCES[status];

  return (
    <span
      role={label && 'img'}
      aria-label={label}
      title={label}
      className={classes.mark}
      style={getToneStyle(tone)}
    >
      {value ?? <Icon size={13} strokeWidth={status === 'none' ? 1.5 : 3} />}
    </span>
  );
}

export function DoseCellMark({
  cell,
  isAsNeeded,
}: {
  cell: DoseCell;
  isAsNeeded: boolean;
}): ReactNode {
  const { t } = useTranslation('patientRecord');
  const { status, adherence, intakeCount } = cell;

  if (isAsNeeded && status === 'taken') {
    return (
      <DoseMark
        status={status}
        label={t('overview.intakes', { count: intakeCount })}
        value={intakeCount}
      />
    );
  }
  if (status === 'partial') {
    return (
      <DoseMark
        status={status}
        label={t('overview.takenCount', adherence)}
        value={adherence.percent}
      />
    );
  }
  return <DoseMark status={status} label={t(`overview.doseStatus.${status}`)} />;
}

/** Urgency decides the colour, because a grade 1 fever can be an emergency. */
function getSymptomTone({ action, grade }: SymptomCell): Tone {
  if (action === 'selfcare') {
    return grade === 1 ? 'primary' : 'accent';
  }
  return action === 'urgent' ? 'danger' : 'warning';
}

export function SymptomMark({
  cell,
  isLink,
}: {
  cell: SymptomCell | null;
  isLink: boolean;
}): ReactNode {
  const { t } = useTranslation('patientRecord');
  const { language } = useFormat();

  if (cell === null) {
    return <span className={classes.mark} style={getToneStyle('neutral')} />;
  }
  const label = joinTextParts([
    t('overview.grade', { grade: cell.grade }),
    RECORD_TEXTS[language].symptomAction[cell.action],
  ]);
  const markProps = {
    'aria-label': label,
    title: label,
    className: classes.mark,
    style: getToneStyle(getSymptomTone(cell)),
    children: cell.action === 'urgent' ? `${cell.grade}!` : cell.grade,
  };
  return isLink ? (
    <Link to={`symptoms?reportId=${cell.reportId}`} {...markProps} />
  ) : (
    <span role="img" {...markProps} />
  );
}
