import { parseDecimalInput } from '@senda/domain';
import { spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QuestionnaireStep } from '../../features/questionnaires/useQuestionnaireFlow';
import { useFormatter } from '../../shared/localisation';
import { Card, OptionCard, TextField } from '../../shared/ui';
import { PainScale } from '../measurements/PainScale';
import { ScaleChoice } from './ScaleChoice';

export function AnswerField({ step }: { step: QuestionnaireStep }): ReactElement {
  const { t } = useTranslation('questionnaires');
  const { localizeText, formatNumber } = useFormatter();
  const { item, input, isAnswerValid, setInput } = step;
  const numberProps = {
    value: parseDecimalInput(input),
    onChange: (value: number) => setInput(String(value)),
  };

  switch (item.kind) {
    case 'single_choice':
      return (
        <View role="radiogroup" aria-label={localizeText(item.text)} style={styles.options}>
          {item.options.map(option => (
            <OptionCard
              key={option.id}
              title={localizeText(option.text)}
              isSelected={option.id === input}
              onPress={() => setInput(option.id)}
            />
          ))}
        </View>
      );
    case 'scale':
      return <ScaleChoice item={item} {...numberProps} />;
    case 'pain':
      return <PainScale {...numberProps} />;
    case 'number': {
      const rangeText = t(item.isInteger ? 'question.integerRange' : 'question.numberRange', {
        min: formatNumber(item.min),
        max: formatNumber(item.max),
      });
      return (
        <Card>
          <TextField
            label={t('question.numberLabel')}
            size="large"
            value={input}
            onChangeText={setInput}
            suffix={localizeText(item.unit)}
            keyboardType={item.isInteger ? 'number-pad' : 'decimal-pad'}
            returnKeyType="done"
            maxLength={10}
            autoFocus
            hint={rangeText}
            error={input.trim() !== '' && !isAnswerValid ? rangeText : null}
          />
        </Card>
      );
    }
  }
}

const styles = StyleSheet.create({
  options: { gap: spacing.gap },
});
