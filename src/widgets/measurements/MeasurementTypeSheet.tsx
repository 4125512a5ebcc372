import { MEASUREMENT_TYPES, type MeasurementType } from '@senda/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, Sheet } from '../../shared/ui';
import { MeasurementTypeIcon } from './MeasurementTypeIcon';

interface MeasurementTypeSheetProps {
  isOpen: boolean;
  types?: MeasurementType[];
  onSelect: (type: MeasurementType) => void;
  onClose: () => void;
}

export function MeasurementTypeSheet({
  isOpen,
  types = MEASUREMENT_TYPES,
  onSelect,
  onClose,
}: MeasurementTypeSheetProps): ReactElement {
  const { t } = useTranslation('measurements');
  return (
    <Sheet isOpen={isOpen} title={t('chooseType')} onClose={onClose}>
      <View>
        {types.map(type => (
          <ListRow
            key={type}
            leading={<MeasurementTypeIcon type={type} size={40} />}
            title={t(`types.${type}`)}
            onPress={() => onSelect(type)}
          />
        ))}
      </View>
    </Sheet>
  );
}
