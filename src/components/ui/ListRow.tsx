import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size, space, themedStyles } from '@/theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

// Beside an amount on a small phone, such a word would break in the middle.
const LONG_WORD = /[^\s-]{13}/;

interface Props {
  title: string;
  /** Text, or anything else that belongs under the title. */
  detail?: ReactNode;
  leading?: ReactNode;
  /** Usually an amount. It moves below the title when the two do not fit side by side. */
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  selected?: boolean;
  struck?: boolean;
  'aria-label'?: string;
  testID?: string;
}

export function ListRow(props: Props): ReactNode {
  const { title, detail, leading, trailing, onPress, chevron, selected, struck, ...rest } = props;
  const styles = useRowStyles();
  const Frame = onPress ? Tap : View;
  return (
    <Frame {...rest} onPress={onPress} style={[styles.row, selected && styles.selected]}>
      {leading}
      <Labelled trailing={trailing} words={title} grow>
        <Text variant="strong" tone={struck ? 'muted' : 'plain'} struck={struck}>
          {title}
        </Text>
        {typeof detail === 'string' ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </Labelled>
      {chevron && <Icon name="chevron-forward" size={18} />}
    </Frame>
  );
}

interface LabelledProps {
  words: string;
  children: ReactNode;
  trailing: ReactNode;
  grow?: boolean;
  testID?: string;
}

function Labelled({ words, children, trailing, grow, testID }: LabelledProps): ReactNode {
  const styles = useRowStyles();
  return (
    <View testID={testID} style={[styles.pair, grow && styles.grow]}>
      <View style={[styles.label, LONG_WORD.test(words) && styles.roomy]}>{children}</View>
      {trailing != null && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

interface FigureRowProps {
  label: string;
  strong?: boolean;
  children: ReactNode;
  testID?: string;
}

/** A line of a sum or of a detail card: a label, and its value at the right. */
export function FigureRow({ label, strong, children, testID }: FigureRowProps): ReactNode {
  const value = typeof children === 'string' ? <Text align="right">{children}</Text> : children;
  return (
    <Labelled trailing={value} words={label} testID={testID}>
      <Text variant={strong ? 'strong' : 'body'} tone={strong ? 'plain' : 'muted'}>
        {label}
      </Text>
    </Labelled>
  );
}

export const useRowStyles = themedStyles((palette) => ({
  row: {
    minHeight: size.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
  },
  selected: { backgroundColor: palette.accentSoft },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  grow: { flex: 1 },
  label: { flexGrow: 1, flexBasis: '48%' },
  roomy: { flexBasis: 150, flexShrink: 1 },
  trailing: { marginLeft: 'auto', maxWidth: '100%', alignItems: 'flex-end' },
}));
