import { spacing } from '@senda/theme';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { DateParts } from '../../features/auth/formSchemas';
import { FieldMessage, Text, TextField } from '../../shared/ui';

interface BirthDateFieldProps {
  value: DateParts;
  isInvalid: boolean;
  onChange: (value: DateParts) => void;
}

/** Three labelled fields, so that no locale can confuse the day with the month. */
export function BirthDateField({ value, isInvalid, onChange }: BirthDateFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const monthRef = useRef<TextInput>(null);
  const yearRef = useRef<TextInput>(null);

  function changeDay(day: string): void {
    onChange({ ...value, day });
    if (day.length === 2 && value.month === '') {
      monthRef.current?.focus();
    }
  }

  function changeMonth(month: string): void {
    onChange({ ...value, month });
    if (month.length === 2 && value.year === '') {
      yearRef.current?.focus();
    }
  }

  return (
    <View role="group" aria-label={t('birthDate.label')} style={styles.container}>
      <Text variant="bodyStrong">{t('birthDate.label')}</Text>
      <View style={styles.row}>
        <TextField
          label={t('birthDate.day')}
          value={value.day}
          isInvalid={isInvalid}
          onChangeText={changeDay}
          inputMode="numeric"
          autoComplete="birthdate-day"
          maxLength={2}
          containerStyle={styles.shortField}
        />
        <TextField
          ref={monthRef}
          label={t('birthDate.month')}
          value={value.month}
          isInvalid={isInvalid}
          onChangeText={changeMonth}
          inputMode="numeric"
          autoComplete="birthdate-month"
          maxLength={2}
          containerStyle={styles.shortField}
        />
        <TextField
          ref={yearRef}
          label={t('birthDate.year')}
          value={value.year}
          isInvalid={isInvalid}
          onChangeText={year => onChange({ ...value, year })}
          inputMode="numeric"
          autoComplete="birthdate-year"
          maxLength={4}
          containerStyle={styles.longField}
        />
      </View>
      <FieldMessage error={isInvalid ? t('birthDate.invalid') : null} hint={t('birthDate.hint')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  shortField: { flex: 2 },
  longField: { flex: 3 },
});
