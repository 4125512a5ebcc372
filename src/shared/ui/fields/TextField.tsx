import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { radius, sizes, spacing, typography } from '@senda/theme';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {
  useContext,
  useState,
  type ElementType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../content/Icon';
import { MAX_FONT_SCALE, Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { fontFamilies } from '../fonts';
import { IsInSheetContext } from '../overlays/sheetContext';
import { createThemedStyles, useTheme } from '../theme';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

export interface TextFieldProps extends TextInputProps, FieldMessageProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** Marks a field whose error is shown under its group. */
  isInvalid?: boolean;
  /** `large` suits the single number or code that a screen asks for. */
  size?: 'regular' | 'large';
  icon?: IconComponent;
  /** A unit shown after the value. */
  suffix?: string;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  size = 'regular',
  icon,
  suffix,
  trailing,
  error,
  isInvalid = Boolean(error),
  hint,
  containerStyle,
  style,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isSecretVisible, setIsSecretVisible] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input: ElementType<TextInputProps> = useContext(IsInSheetContext)
    ? BottomSheetTextInput
    : TextInput;

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && <Text variant="secondaryStrong">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} color="textMuted" size={20} />
          </View>
        )}
        <Input
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={size === 'large' ? 1.3 : MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          secureTextEntry={secureTextEntry && !isSecretVisible}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, styles[size], inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Text variant="bodyMedium" color="textMuted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {secureTextEntry && (
          <IconButton
            icon={isSecretVisible ? EyeOff : Eye}
            label={t(isSecretVisible ? 'fields.hidePassword' : 'fields.showPassword')}
            variant="plain"
            onPress={() => setIsSecretVisible(!isSecretVisible)}
          />
        )}
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  focusedBox: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalidBox: { borderColor: colors.danger },
  icon: { marginLeft: spacing.lg, marginRight: -spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  regular: {
    minHeight: sizes.minTarget,
    fontFamily: fontFamilies[400],
    fontSize: typography.body.fontSize,
  },
  large: { minHeight: 64, fontFamily: fontFamilies[700], fontSize: typography.largeTitle.fontSize },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.lg },
}));
