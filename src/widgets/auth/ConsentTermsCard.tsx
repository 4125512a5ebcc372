import type { Centre } from '@senda/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../shared/localisation';
import { Card, Divider, ListRow, Text } from '../../shared/ui';

export function ConsentTermsCard({ centre }: { centre: Centre }): ReactElement {
  const { t } = useTranslation('auth');
  const { localizeText } = useFormatter();
  const paragraphs = localizeText(centre.consentTerms).split(/\n+/);
  return (
    <Card>
      <ListRow
        icon={ShieldCheck}
        tone="success"
        title={centre.name}
        subtitle={t('consent.termsTitle')}
      />
      <Divider />
      {paragraphs.map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
