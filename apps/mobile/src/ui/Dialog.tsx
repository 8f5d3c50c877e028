import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Text } from './Text';
import { GUTTER, themedStyles } from './theme';

interface Props {
  title: string;
  body?: string;
  closeLabel?: string;
  onClose(): void;
  /** The choices. */
  children: ReactNode;
}

/** Open while it is rendered. The same everywhere, since `Alert` does nothing on the web. */
export function Dialog({
  title,
  body,
  closeLabel = 'Cancel',
  onClose,
  children,
}: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View style={[styles.scrim, { paddingTop: top + GUTTER, paddingBottom: bottom + GUTTER }]}>
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          <View style={styles.dialog}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
              contentContainerStyle={styles.content}
            >
              <Text variant="heading">{title}</Text>
              {body && <Text tone="quiet">{body}</Text>}
              {children}
            </ScrollView>
            <Button kind="plain" label={closeLabel} style={styles.close} onPress={onClose} />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: GUTTER,
    backgroundColor: theme.scrim,
  },
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    width: '100%',
    maxWidth: 440,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.background,
  },
  scroller: { flexGrow: 0 },
  content: { gap: 12, padding: GUTTER, paddingTop: 20, paddingBottom: 4 },
  close: { marginHorizontal: GUTTER, marginVertical: 8 },
}));
