import type { Day } from '@/core/models/primitives';
import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  value: Day;
  /** A browser reports an empty string while a date is half typed. */
  onChange(day: Day): void;
  min?: Day;
  max?: Day;
}
