import { radius, spacing } from '@senda/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, createThemedStyles, Text } from '../../../shared/ui';

const COLLAPSED_ITEM_COUNT = 4;

export function BulletList({ items }: { items: string[] }): ReactElement {
  const { t } = useTranslation('medications');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button would take as much room as a single hidden item.
  const isCollapsed = !isExpanded && items.length > COLLAPSED_ITEM_COUNT + 1;
  return (
    <>
      {(isCollapsed ? items.slice(0, COLLAPSED_ITEM_COUNT) : items).map((item, index) => (
        <View key={index} style={styles.item}>
          <View style={styles.bullet} />
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
      {isCollapsed && (
        <Button
          label={t('detail.showMore', { count: items.length - COLLAPSED_ITEM_COUNT })}
          icon={ChevronDown}
          variant="tinted"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.xs },
  bullet: {
    width: 6,
    height: 6,
    marginTop: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  text: { flex: 1 },
}));
