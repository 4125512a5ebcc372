import {
  formatDose,
  getLocalDate,
  getMedicationName,
  normalizeSearchText,
  type ActiveStopRule,
  type StopRule,
  type DrugCatalog,
  type Language,
  type Medication,
  type Task,
} from '@senda/domain';
import { createFormatter, type Formatter, type Locale } from '../../shared/localisation';
import type { LocalNotification, NotificationLabels } from '../../shared/services/notifications';
import { i18n } from '../localisation/i18n';
import { NOTIFICATION_POSTPONE_MINUTES, type Reminder } from './planReminders';

export interface ReminderTextContext {
  locale: Locale;
  timeZone: string;
  /** Without it a notification names no drug, symptom or appointment: anybody may see it. */
  showsDetails: boolean;
  medications: Medication[];
  catalog: DrugCatalog;
}

type NotificationText = Pick<LocalNotification, 'title' | 'body'>;

export const NOTICE_IDS = [
  'test',
  'notSaved',
  'notPostponed',
  'treatmentChanged',
  'newMessage',
  'signedOut',
] as const;
export type NoticeId = (typeof NOTICE_IDS)[number];

/** A notification that is not part of the reminder plan. */
export function createNotice(id: NoticeId, language: Language): LocalNotification {
  const t = i18n.getFixedT(language, 'reminders');
  return {
    id,
    channel: id === 'newMessage' ? 'general' : 'doses',
    title: t(`notices.${id}.title`),
    body: t(`notices.${id}.body`),
    actions: [],
    target: null,
    timeoutMs: null,
  };
}

export function getNotificationLabels(language: Language): NotificationLabels {
  const t = i18n.getFixedT(language, 'reminders');
  return {
    doses: t('channels.doses'),
    general: t('channels.general'),
    taken: t('actions.taken'),
    postpone: t('actions.postpone', { minutes: NOTIFICATION_POSTPONE_MINUTES }),
  };
}

function describeTask(task: Task, { medications, catalog, locale }: ReminderTextContext): string {
  const medication = medications.find(({ id }) => id === task.refId);
  const name = medication ? getMedicationName(catalog, medication, locale.language) : task.title;
  const detail = task.dose ? formatDose(task.dose, locale.language) : task.location;
  return detail === '' ? name : `${name}: ${detail}`;
}

function getStopRuleText(
  rule: StopRule | ActiveStopRule,
  showsDetails: boolean,
  { language, localizeText }: Formatter,
): NotificationText {
  const t = i18n.getFixedT(language, 'reminders');
  const body = localizeText(rule.text);
  if (showsDetails) {
    return { title: t('stopRule.detailedTitle', { name: localizeText(rule.drugName) }), body };
  }
  // A rule without a symptom comes from an interaction, whose text names the other drug.
  const revealsDetails =
    !('symptomTitle' in rule) ||
    [rule.drugName, rule.symptomTitle].some(name =>
      normalizeSearchText(body).includes(normalizeSearchText(localizeText(name))),
    );
  return { title: t('stopRule.title'), body: revealsDetails ? t('stopRule.body') : body };
}

function getReminderText(reminder: Reminder, context: ReminderTextContext): NotificationText {
  const { locale, timeZone, showsDetails } = context;
  const { kind, tasks, stopRule } = reminder;
  const t = i18n.getFixedT(locale.language, 'reminders');
  const today = getLocalDate(new Date(reminder.fireAtMs), timeZone);
  const formatter = createFormatter({
    locale,
    timeZone,
    today,
    t: i18n.getFixedT(locale.language),
  });
  const [firstTask] = tasks;

  if (kind === 'unfinishedEntry') {
    return { title: t('unfinishedEntry.title'), body: t('unfinishedEntry.body') };
  }
  if (kind === 'openApp' || !firstTask) {
    return { title: t('openApp.title'), body: t('openApp.body') };
  }
  if (stopRule) {
    return getStopRuleText(stopRule, showsDetails, formatter);
  }
  if (reminder.hasUnacknowledgedChange) {
    return createNotice('treatmentChanged', locale.language);
  }
  const values = {
    count: tasks.length,
    day: formatter.formatDate(firstTask.localDate, 'weekdayDayMonth'),
    time: formatter.formatTime(firstTask.dueAt),
  };
  return {
    title: t(`${kind}.title`, values),
    body: showsDetails
      ? tasks.map(task => describeTask(task, context)).join('. ')
      : t(`${kind}.body`, values),
  };
}

export function createReminderNotification(
  reminder: Reminder,
  context: ReminderTextContext,
): LocalNotification {
  const { id, kind, tasks, actions, fireAtMs, expiresAtMs } = reminder;
  const { title, body } = getReminderText(reminder, context);
  const [task] = tasks;
  return {
    id,
    channel: kind === 'visit' || kind === 'selfCheck' ? 'general' : 'doses',
    title,
    body,
    actions,
    target:
      tasks.length === 1 && task?.kind === 'dose' ? { taskId: task.id, dose: task.dose } : null,
    timeoutMs: Number.isFinite(expiresAtMs) ? expiresAtMs - fireAtMs : null,
  };
}
