import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentList } from '../../../shared/content';
import { useFormat } from '../../../shared/format';
import { IconCircle } from '../../../shared/ui';
import { SYMPTOM_ICONS } from '../symptomAppearance';
import { createEmptyProtocol } from './protocolDraft';

export function ProtocolListPage(): ReactNode {
  const { t } = useTranslation('symptoms');
  const { localize } = useFormat();

  return (
    <ContentList
      kind="symptomProtocol"
      label={t('editor.listLabel')}
      creation={{ label: t('editor.create'), createBody: createEmptyProtocol }}
      describeItem={({ title, icon, questions }) => {
        const redFlags = questions
          .flatMap(question => question.options)
          .filter(option => option.redFlag);
        return {
          title: localize(title),
          detail: `${t('editor.questionCount', { count: questions.length })} · ${t('editor.redFlagCount', { count: redFlags.length })}`,
          leading: <IconCircle icon={SYMPTOM_ICONS[icon]} tone="accent" size={40} />,
        };
      }}
    />
  );
}
