import type { ContentOf } from '@senda/domain';
import { spacing } from '@senda/theme';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import { Card, EmptyState, IconCircle, Screen, StackHeader, Text } from '../../shared/ui';
import { GetHelpButton } from './GetHelpButton';
import { StepHeading } from './StepHeading';
import { SYMPTOM_ICONS } from './symptomAppearance';

interface CategoryPageProps {
  protocols: ContentOf<'symptomProtocol'>[];
  onSelect: (protocol: ContentOf<'symptomProtocol'>) => void;
}

/** It scales with the text, so large text gets one column. */
const MIN_TILE_WIDTH = 136;

export function CategoryPage({ protocols, onSelect }: CategoryPageProps): ReactElement {
  const { t } = useTranslation('symptoms');
  const { localizeText } = useFormatter();
  const { fontScale } = useWindowDimensions();
  return (
    <Screen header={<StackHeader title={t('list.report')} />} footer={<GetHelpButton />}>
      {protocols.length === 0 ? (
        <EmptyState
          icon={ClipboardPen}
          title={t('wizard.noProtocols.title')}
          message={t('wizard.noProtocols.message')}
        />
      ) : (
        <StepHeading title={t('wizard.category.title')} hint={t('wizard.category.hint')} />
      )}
      <View style={styles.grid}>
        {protocols.map(protocol => (
          <Card
            key={protocol.key}
            onPress={() => onSelect(protocol)}
            style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          >
            <IconCircle icon={SYMPTOM_ICONS[protocol.body.icon]} tone="accent" size={40} />
            <Text variant="bodyStrong">{localizeText(protocol.body.title)}</Text>
          </Card>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  tile: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
});
