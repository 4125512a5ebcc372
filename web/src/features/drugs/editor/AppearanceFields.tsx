import { Select, TextInput } from '@mantine/core';
import {
  drugColorSchema,
  drugShapeSchema,
  MAX_DRUG_IMPRINT_LENGTH,
  type DrugAppearance,
  type DrugPresentation,
} from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../../shared/content';

const DEFAULT_APPEARANCE: DrugAppearance = {
  shape: 'round',
  color: 'white',
  secondColor: null,
  imprint: '',
};

interface AppearanceFieldsProps extends ContentFieldsProps<'drug'> {
  presentation: DrugPresentation;
  index: number;
}

/** Choosing a colour gives the presentation an illustration, and clearing it removes that. */
export function AppearanceFields({
  form,
  isReadOnly,
  presentation,
  index,
}: AppearanceFieldsProps): ReactNode {
  const { t } = useTranslation('drugs');
  const { appearance } = presentation;
  const path = `presentations.${index}.appearance` as const;
  const colorProps = {
    data: drugColorSchema.options.map(value => ({ value, label: t(`colors.${value}`) })),
    clearable: true,
    clearButtonProps: { 'aria-label': t('presentations.clearColor') },
  };

  return (
    <>
      <Select
        {...colorProps}
        label={t('presentations.color')}
        placeholder={t('presentations.noIllustration')}
        disabled={isReadOnly}
        value={appearance?.color ?? null}
        onChange={color =>
          form.setFieldValue(path, color && { ...(appearance ?? DEFAULT_APPEARANCE), color })
        }
      />
      {appearance && presentation.form === 'capsule' && (
        <Select
          {...colorProps}
          label={t('presentations.secondColor')}
          {...form.getInputProps(`${path}.secondColor`)}
        />
      )}
      {appearance && presentation.form === 'tablet' && (
        <>
          <Select
            label={t('presentations.shape')}
            allowDeselect={false}
            data={drugShapeSchema.options.map(value => ({ value, label: t(`shapes.${value}`) }))}
            {...form.getInputProps(`${path}.shape`)}
          />
          <TextInput
            label={t('presentations.imprint')}
            maxLength={MAX_DRUG_IMPRINT_LENGTH}
            {...form.getInputProps(`${path}.imprint`)}
          />
        </>
      )}
    </>
  );
}
