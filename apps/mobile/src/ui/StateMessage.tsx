import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Icon } from './icons';
import { Column } from './layout';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';

interface Props {
  icon: Icon;
  title: string;
  /** Says what to do next. */
  body: string;
  children?: ReactNode;
}

/** Fills a screen or a list that is empty, or that failed to load. */
export function StateMessage({ icon: Icon, title, body, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column style={styles.frame}>
      <View style={styles.disc}>
        <Icon color={useTheme().accentText} size={36} />
      </View>
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      <Text tone="quiet" style={styles.centred}>
        {body}
      </Text>
      {children}
    </Column>
  );
}

export function Loading(): ReactNode {
  return (
    <View style={useStyles().frame}>
      <ActivityIndicator aria-label="Loading" size="large" color={useTheme().quiet} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 384,
    width: '100%',
    alignSelf: 'center',
    padding: 32,
  },
  disc: { padding: 26, borderRadius: 99, backgroundColor: theme.raised },
  centred: { textAlign: 'center' },
}));
