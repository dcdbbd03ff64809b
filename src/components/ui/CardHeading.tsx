import type { ReactNode } from 'react';
import { IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text, type Tone } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
}

export function CardHeading({ icon, tone, title, detail }: Props): ReactNode {
  return (
    <Row gap="md" align="start">
      <IconTile name={icon} tone={tone} />
      <Column gap="none" grow>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
