import type { ContentOf } from '@senda/domain';
import { radius, spacing } from '@senda/theme';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import {
  Card,
  EmptyState,
  IconCircle,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  Text,
} from '../../shared/ui';
import { GetHelpButton } from './GetHelpButton';
import { StepHeading } from './StepHeading';
import { SYMPTOM_ICONS } from './symptomAppearance';

interface CategoryPageProps {
  protocols: ContentOf<'symptomProtocol'>[];
  onSelect: (protocol: ContentOf<'symptomProtocol'>) => void;
}

/** At the default text size, the longest word of a name then fits its tile. */
const MIN_WIDTH_FOR_TWO_COLUMNS = 360;
const ICON_SIZE = 40;
const SKELETON_TILE_COUNT = 6;

/** Half a row with the icon above the name, or a whole row on a narrow screen or with large text. */
function CategoryTile(props: { children: ReactNode; onPress?: () => void }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width >= MIN_WIDTH_FOR_TWO_COLUMNS * fontScale;
  return <Card {...props} style={hasTwoColumns ? styles.halfRowTile : styles.wholeRowTile} />;
}

export function CategoryPage({ protocols, onSelect }: CategoryPageProps): ReactElement {
  const { t } = useTranslation('symptoms');
  const { localizeText } = useFormatter();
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
          <CategoryTile key={protocol.key} onPress={() => onSelect(protocol)}>
            <IconCircle icon={SYMPTOM_ICONS[protocol.body.icon]} tone="accent" size={ICON_SIZE} />
            <Text variant="bodyStrong" style={styles.name}>
              {localizeText(protocol.body.title)}
            </Text>
          </CategoryTile>
        ))}
      </View>
    </Screen>
  );
}

export function CategoryPageSkeleton(): ReactElement {
  const { t } = useTranslation('symptoms');
  return (
    <>
      <StepHeading title={t('wizard.category.title')} hint={t('wizard.category.hint')} />
      <SkeletonGroup style={styles.grid}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <CategoryTile key={index}>
            <Skeleton width={ICON_SIZE} height={ICON_SIZE} radius={radius.round} />
            <Skeleton width="60%" height={20} />
          </CategoryTile>
        ))}
      </SkeletonGroup>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  halfRowTile: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', gap: spacing.sm },
  wholeRowTile: { width: '100%', flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  name: { flexShrink: 1 },
});
