import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import {
  ChoiceChips,
  DateField,
  SwitchRow,
  TextField,
  type ChoiceChipsProps,
  type DateFieldProps,
  type SwitchRowProps,
  type TextFieldProps,
} from '@/components/ui';

export interface Bound<Typed extends FieldValues, Values, Name = FieldPath<Typed>> {
  control: Control<Typed, unknown, Values>;
  name: Name;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

export type FormTextProps<Typed extends FieldValues, Values> = Bound<Typed, Values> &
  Unbound<TextFieldProps>;

export function FormText<Typed extends FieldValues, Values>({
  control,
  name,
  ...rest
}: FormTextProps<Typed, Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...rest}
      {...{ ref, value, onBlur }}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        onChange(text);
        rest.onChangeText?.(text);
      }}
    />
  );
}

export function FormDate<Typed extends FieldValues, Values>({
  control,
  name,
  ...rest
}: Bound<Typed, Values> & Unbound<DateFieldProps>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  return <DateField {...rest} {...{ value, onChange }} error={fieldState.error?.message} />;
}

export function FormChoice<Typed extends FieldValues, Values, Name extends FieldPath<Typed>>({
  control,
  name,
  ...rest
}: Bound<Typed, Values, Name> & Unbound<ChoiceChipsProps<FieldPathValue<Typed, Name>>>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  return <ChoiceChips {...rest} {...{ value, onChange }} error={fieldState.error?.message} />;
}

export function FormSwitch<Typed extends FieldValues, Values>({
  control,
  name,
  ...rest
}: Bound<Typed, Values> & Unbound<SwitchRowProps>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...rest} {...{ value, onChange }} />;
}
