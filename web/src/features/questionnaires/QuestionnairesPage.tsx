import { ListChecks } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentList } from '../../shared/content';
import { useFormat } from '../../shared/format';
import { IconCircle, PageHeader } from '../../shared/ui';
import { createQuestionnaire } from './editor/draftParts';

export function QuestionnairesPage(): ReactNode {
  const { t } = useTranslation('questionnaires');
  const { localize } = useFormat();
  return (
    <>
      <PageHeader title={t('title')} />
      <ContentList
        kind="questionnaire"
        label={t('title')}
        creation={{ label: t('create'), createBody: createQuestionnaire }}
        describeItem={({ title, items, isValidated }) => ({
          title: localize(title),
          detail: `${t('questionCount', { count: items.length })} · ${t(isValidated ? 'validated' : 'notValidated')}`,
          leading: <IconCircle icon={ListChecks} tone="accent" size={40} />,
        })}
      />
    </>
  );
}
