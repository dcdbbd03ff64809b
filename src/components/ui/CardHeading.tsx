import type { ReactNode } from 'react';
import { IconTile, type IconName } from './Icon';
import { Row } from './Layout';
import type { Tone } from './Text';
import { TitleAndDetail } from './TitleAndDetail';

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
      <TitleAndDetail {...{ title, detail }} />
    </Row>
  );
}
