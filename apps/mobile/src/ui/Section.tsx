import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={8} style={{ marginTop: 6 }}>
      <Text variant="section">{title}</Text>
      {children}
    </Column>
  );
}
