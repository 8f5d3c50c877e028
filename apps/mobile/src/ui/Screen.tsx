import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { BackIcon } from './icons';
import { Column, Row } from './layout';
import { Text } from './Text';
import { GUTTER, themedStyles } from './theme';

interface Props {
  title?: string;
  onBack?(): void;
  /** At the top right. */
  action?: ReactNode;
  /** The main action, kept near the thumb and above the keyboard. */
  footer?: ReactNode;
  /** For a child that scrolls itself, above a tab bar. */
  list?: boolean;
  children: ReactNode;
}

export function Screen({ title, onBack, action, footer, list, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Column
        gap={0}
        grow
        style={[styles.column, { paddingTop: top, paddingBottom: list ? 0 : bottom }]}
      >
        <Row style={styles.header}>
          {onBack && <IconButton label="Back" icon={BackIcon} onPress={onBack} />}
          <Column grow>
            {title && (
              <Text variant={onBack ? 'heading' : 'title'} numberOfLines={1}>
                {title}
              </Text>
            )}
          </Column>
          {action}
        </Row>
        {list ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && (
          <Column gap={8} style={styles.footer}>
            {footer}
          </Column>
        )}
      </Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  column: { width: '100%', maxWidth: 520, alignSelf: 'center' },
  header: { padding: GUTTER, paddingBottom: 10, minHeight: 70 },
  content: { flexGrow: 1, gap: 20, padding: GUTTER, paddingTop: 6 },
  footer: { padding: GUTTER, paddingTop: 8 },
}));
