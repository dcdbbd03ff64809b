import { useState, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScheme } from '@/theme';
import type { DateFieldProps } from './dateFieldProps';
import { Field, useInputStyles } from './Field';

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactNode {
  const styles = useInputStyles();
  const [focused, setFocused] = useState(false);
  const inputStyle: CSSProperties = {
    ...(StyleSheet.flatten(styles.text) as CSSProperties),
    colorScheme: useScheme(),
    background: 'none',
    border: 'none',
  };
  return (
    <Field {...field}>
      <View style={[styles.box, focused && styles.focused, !!field.error && styles.invalid]}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={!!field.error}
          value={value}
          min={min}
          max={max}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={inputStyle}
        />
      </View>
    </Field>
  );
}
