import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { BackIcon } from './icons';
import { Column, Row } from './layout';
import { Text } from './Text';
import { GUTTER, PANEL_WIDTH, themedStyles } from './theme';

/** True while a screen has all of a wide window: its hero then stands beside it, not above it. */
export const HeroBeside = createContext(false);

interface Props {
  title?: string;
  onBack?(): void;
  /** At the top right. */
  action?: ReactNode;
  /** The main action, kept near the thumb and above the keyboard. */
  footer?: ReactNode;
  /** For a child that scrolls itself. */
  list?: boolean;
  /** Takes the title's place and reaches the top edge. The buttons float over it. */
  hero?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, onBack, action, footer, list, hero, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  const beside = use(HeroBeside) && !!hero;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, beside && styles.sideBySide]}>
      <Column
        gap={0}
        grow={!beside}
        style={[
          beside ? styles.panel : styles.column,
          { paddingBottom: list && !footer ? 0 : bottom },
        ]}
      >
        {!beside && hero}
        <Row style={[styles.header, { marginTop: top }, !!hero && !beside && styles.floating]}>
          {onBack && <IconButton label="Back" icon={BackIcon} onPress={onBack} />}
          <Column grow style={styles.seeThrough}>
            {title && (
              <Text variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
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
      {beside && hero}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  column: { width: '100%', maxWidth: 520, alignSelf: 'center' },
  sideBySide: { flexDirection: 'row' },
  panel: { width: PANEL_WIDTH, borderRightWidth: 1, borderColor: theme.line },
  header: { padding: GUTTER, paddingBottom: 10, minHeight: 70 },
  floating: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  seeThrough: { pointerEvents: 'none' },
  content: { flexGrow: 1, gap: 20, padding: GUTTER, paddingTop: 6 },
  footer: { padding: GUTTER, paddingTop: 8 },
}));
