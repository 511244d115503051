import { type Ref, useState } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Field, type FieldProps, useFieldStyles } from './Field';

type TextFieldProps = TextInputProps &
  FieldProps & { icon?: IconName; suffix?: string; isPassword?: boolean; ref?: Ref<TextInput> };

export function TextField(props: TextFieldProps) {
  const { label, error, hint, icon, suffix, isPassword, style, onFocus, onBlur, ...inputProps } =
    props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} error={error} hint={hint}>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        {icon && <Icon name={icon} size={19} color="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          // iOS number pads have no return key, and the button that replaces it is in English.
          inputAccessoryViewButtonLabel={t(
            inputProps.returnKeyType === 'next' ? 'common.next' : 'common.done',
          )}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix ? <AppText color="muted">{suffix}</AppText> : null}
        {isPassword && (
          <View style={{ marginRight: -spacing.md }}>
            <IconButton
              variant="plain"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

type FormTextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> &
  Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>;

/** A TextField bound to react-hook-form. Typing re-renders only this field. */
export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: FormTextFieldProps<Values, Name>,
) {
  const { control, name, rules, ...fieldProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
