import type { ReactNode } from 'react';
import { Button } from './Button';
import type { Icon } from './icons';
import { Column, Row } from './layout';
import { Text } from './Text';
import { RADIUS, themedStyles, TOUCH, useTheme } from './theme';

interface Props {
  icon: Icon;
  title: string;
  body?: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ icon: Icon, title, body, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row role="status" gap={10} style={styles.banner}>
      <Icon color={useTheme().text} size={19} />
      <Column gap={0} grow style={styles.words}>
        <Text variant="label">{title}</Text>
        {body && <Text variant="small">{body}</Text>}
      </Column>
      {action && <Button compact style={styles.action} {...action} />}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  banner: {
    minHeight: TOUCH,
    paddingLeft: 14,
    padding: 4,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
  words: { paddingVertical: 4 },
  action: { borderRadius: RADIUS - 4, paddingHorizontal: 12 },
}));
