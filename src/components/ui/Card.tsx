import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { corner, space, themedStyles } from '@/theme';
import { Tap } from './Tap';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  testID?: string;
}

export function Card({ onPress, grow, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const style = [styles.card, styles.padded, grow && styles.grow];
  return onPress ? (
    <Tap {...rest} onPress={onPress} style={style} />
  ) : (
    <View {...rest} style={style} />
  );
}

export function Rule(): ReactNode {
  return <View style={useStyles().rule} />;
}

/** A card of rows with a line between each two. */
export function ListCard({ children, testID }: Pick<Props, 'children' | 'testID'>): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View testID={testID} style={[styles.card, styles.clipped]}>
      {rows.flatMap((row, index) => (index === 0 ? row : [<Rule key={index} />, row]))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: corner.card,
    boxShadow: `0 1px 2px ${palette.shadow}`,
  },
  padded: { padding: space.md, gap: space.sm },
  clipped: { overflow: 'hidden' },
  grow: { flex: 1 },
  rule: { height: 1, backgroundColor: palette.line },
}));
