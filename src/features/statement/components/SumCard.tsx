import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Money } from '@/components/purse';
import { Column, Icon, ListCard, Row, Section, Tap, Text } from '@/components/ui';
import { size, space } from '@/theme';
import type { Sum, SumLine } from '../wordStatement';
import { LineEntries } from './LineEntries';

interface LineProps {
  line: SumLine;
  isTotal?: boolean;
}

function Line({ line: { label, detail, amount, entries }, isTotal }: LineProps): ReactNode {
  const [open, setOpen] = useState(false);
  const variant = isTotal ? 'strong' : 'body';
  const face = (
    <>
      <Column gap="none" style={styles.words}>
        <Row gap="xs">
          <Text variant={variant}>{label}</Text>
          {entries && <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="accent" size={16} />}
        </Row>
        {detail && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      <Money
        {...{ amount, variant }}
        testID={isTotal ? 'sum-total' : 'sum-line'}
        style={styles.amount}
      />
    </>
  );

  if (!entries) return <View style={styles.line}>{face}</View>;
  return (
    <>
      <Tap aria-expanded={open} onPress={() => setOpen(!open)} style={styles.line}>
        {face}
      </Tap>
      {open && <LineEntries entries={entries} />}
    </>
  );
}

export function SumCard({ sum }: { sum: Sum }): ReactNode {
  return (
    <Section title={sum.title} testID={`sum-${sum.key}`}>
      <ListCard>
        {sum.lines.map((line) => (
          <Line key={line.key} line={line} />
        ))}
        <Line line={sum.total} isTotal />
      </ListCard>
      {sum.notes.length > 0 && (
        <Text variant="small" tone="muted">
          {sum.notes.join(' ')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
  },
  words: { flexGrow: 1, flexBasis: '48%' },
  amount: { marginLeft: 'auto' },
});
