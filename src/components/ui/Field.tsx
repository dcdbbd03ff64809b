import type { ReactNode } from 'react';
import { corner, size, space, TEXT_VARIANTS, themedStyles } from '@/theme';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** For a field in a table, whose row or column names it for sighted users. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

/** A control with its label above, and its error or hint below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactNode {
  const { label, hideLabel, hint, error, grow, children } = props;
  const note = error ?? hint;
  return (
    <Column gap="xs" grow={grow}>
      {!hideLabel && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {note ? (
        <Text variant="small" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

export const useInputStyles = themedStyles((palette) => ({
  box: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm + space.xs,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalid: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    padding: 0,
    color: palette.text,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: {
    minHeight: 3 * size.target,
    paddingVertical: space.sm + space.xs,
    textAlignVertical: 'top',
  },
  large: {
    minHeight: size.mainButton,
    fontFamily: TEXT_VARIANTS.title.fontFamily,
    fontSize: TEXT_VARIANTS.title.fontSize,
  },
}));
