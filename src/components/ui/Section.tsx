import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  action?: ButtonProps;
  children: ReactNode;
  testID?: string;
}

export function Section({ title, action, children, testID }: Props): ReactNode {
  return (
    <Column testID={testID}>
      <Row wrap spread>
        <Text variant="label" tone="muted" role="heading" aria-level={2}>
          {title}
        </Text>
        {action && <Button kind="quiet" compact {...action} />}
      </Row>
      {children}
    </Column>
  );
}
