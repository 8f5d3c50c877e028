import type { ReactNode } from 'react';
import type { Icon } from './icons';
import { Column, READ_CONTENT, Touchable } from './layout';
import { Text } from './Text';
import { TOUCH, useTheme } from './theme';

interface Props {
  icon: Icon;
  title: string;
  detail?: string;
  onPress(): void;
}

/** A search result or a choice that is not a person. */
export function ListRow({ icon: Icon, title, detail, onPress }: Props): ReactNode {
  return (
    <Touchable
      label={READ_CONTENT}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: TOUCH,
        paddingVertical: 6,
      }}
      onPress={onPress}
    >
      <Icon color={useTheme().quiet} size={19} />
      <Column gap={0} grow>
        <Text>{title}</Text>
        {detail && <Text variant="small">{detail}</Text>}
      </Column>
    </Touchable>
  );
}
