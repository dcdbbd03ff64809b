import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { clampDay, localDay, localNoon } from '@/core/logic/days';
import { useFormats } from '@/i18n/LocaleProvider';
import { usePalette, useScheme } from '@/theme';
import { Button } from './Button';
import type { DateFieldProps } from './dateFieldProps';
import { Field, useInputStyles } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { Text } from './Text';

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const formats = useFormats();
  const palette = usePalette();
  const scheme = useScheme();
  const [calendarOpen, setCalendarOpen] = useState(false);

  const shown = formats.day(value, 'full');
  // iOS marks the nearest allowed day without reporting it, and tapping that day changes nothing.
  const marked = clampDay(value, min ?? value, max ?? value);
  const picker = {
    mode: 'date' as const,
    value: localNoon(marked),
    minimumDate: min ? localNoon(min) : undefined,
    maximumDate: max ? localNoon(max) : undefined,
    onValueChange: (_: unknown, picked: Date) => onChange(localDay(picked)),
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setCalendarOpen(true);
  }

  function accept(): void {
    onChange(marked);
    setCalendarOpen(false);
  }

  return (
    <Field {...field}>
      <Tap
        aria-label={field.label}
        aria-valuetext={shown}
        onPress={open}
        style={[styles.box, !!field.error && styles.invalid]}
      >
        <Text grow>{shown}</Text>
        <Icon name="calendar-outline" size={20} />
      </Tap>
      {calendarOpen && (
        <Sheet
          title={field.label}
          onClose={() => setCalendarOpen(false)}
          footer={<Button label={t('common.done')} onPress={accept} />}
        >
          <DateTimePicker
            {...picker}
            display="inline"
            locale={formats.textLocale}
            accentColor={palette.accent}
            themeVariant={scheme}
          />
        </Sheet>
      )}
    </Field>
  );
}
