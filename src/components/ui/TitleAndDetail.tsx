import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

/** The words of a row. They take its free width. */
export function TitleAndDetail({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <Column gap="none" grow>
      <Text variant="strong">{title}</Text>
      {detail && (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      )}
    </Column>
  );
}
