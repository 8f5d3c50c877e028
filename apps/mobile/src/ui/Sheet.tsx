import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GUTTER, themedStyles } from './theme';

const MAX_SHARE_OF_WINDOW = 0.62;

interface Props {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Rises from the bottom of its parent, as tall as its content, and leaves the rest usable. */
export function Sheet({ label, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={label}
      enablePanDownToClose
      maxDynamicContentSize={height * MAX_SHARE_OF_WINDOW}
      backgroundStyle={styles.background}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={onClose}
    >
      <BottomSheetScrollView testID="sheet" contentContainerStyle={styles.content}>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

// The library's own two call themselves sliders, with no value.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, { pointerEvents: 'none' }]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((theme) => ({
  background: {
    backgroundColor: theme.surface,
    borderRadius: 0,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: 10,
    borderRadius: 2,
    backgroundColor: theme.quiet,
    opacity: 0.5,
  },
  content: { gap: 14, padding: GUTTER, paddingTop: 2 },
}));
