import type { ReactNode } from 'react';
import { corner, size, space, themedStyles } from '@/theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface ChipFace {
  label: string;
  icon?: IconName;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
}

interface ChipProps extends ChipFace, Omit<TapProps, 'children' | 'style'> {
  selected?: boolean;
}

export function Chip({ label, icon, leading, selected, ...rest }: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'plain';
  return (
    <Tap {...rest} style={[styles.chip, selected && styles.selected]}>
      {leading}
      {icon && <Icon name={icon} tone={selected ? tone : 'muted'} size={18} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Tap>
  );
}

export interface Choice<Value> extends ChipFace {
  value: Value;
}

export interface ChoiceChipsProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** One of a few. */
export function ChoiceChips<Value>(props: ChoiceChipsProps<Value>): ReactNode {
  const { choices, value: chosen, onChange, ...field } = props;
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {choices.map(({ value, ...face }) => (
          <Chip
            key={String(value)}
            {...face}
            role="radio"
            aria-label={face.label}
            aria-checked={value === chosen}
            selected={value === chosen}
            onPress={() => onChange(value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm - 2,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
