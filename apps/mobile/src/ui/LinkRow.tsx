import type { ReactNode } from 'react';
import { ChevronIcon, type Icon } from './icons';
import { Card, Column, Touchable } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';

interface Props {
  icon: Icon;
  title: string;
  detail: string;
  onPress(): void;
}

/** A card that leads to another screen. */
export function LinkRow({ icon: Icon, title, detail, onPress }: Props): ReactNode {
  const { text, quiet } = useTheme();
  return (
    <Touchable label={`${title}. ${detail}`} onPress={onPress}>
      <Card gap={14} style={{ flexDirection: 'row', alignItems: 'center', paddingVertical: 11 }}>
        <Icon color={text} size={22} />
        <Column gap={0} grow>
          <Text variant="strong">{title}</Text>
          <Text variant="small">{detail}</Text>
        </Column>
        <ChevronIcon color={quiet} size={20} />
      </Card>
    </Touchable>
  );
}
