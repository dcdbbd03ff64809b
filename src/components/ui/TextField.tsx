import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette, useScheme } from '@/theme';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { selectOnFocus } from './selectOnFocus';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** For the one figure that a form is about. */
  large?: boolean;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hideLabel, hint, error, grow, icon, prefix, suffix, large, ...input } = props;
  const styles = useInputStyles();
  const palette = usePalette();
  const scheme = useScheme();
  const selecting = input.selectTextOnFocus ? selectOnFocus : undefined;
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error, grow }}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} size={20} />}
        {prefix && <Text tone="muted">{prefix}</Text>}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          {...input}
          {...selecting}
          onFocus={(event) => {
            setFocused(true);
            selecting?.onFocus?.(event);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.text, large && styles.large, input.multiline && styles.tall]}
        />
        {suffix && <Text tone="muted">{suffix}</Text>}
      </View>
    </Field>
  );
}
