import { useState, type ReactNode } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button, IconButton } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { CloseIcon, GripIcon } from '../../ui/icons';
import { Column, Row, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, themedStyles, TOUCH, useTheme } from '../../ui/theme';
import type { DraftStop } from './draft-stops';

interface Props {
  stops: DraftStop[];
  /** Scrolls when a stop is dragged to its edge. */
  scroller: AnimatedRef<Animated.ScrollView>;
  onChange(stops: DraftStop[]): void;
  onMoveOnMap(index: number): void;
}

export function StopList({ stops, scroller, onChange, onMoveOnMap }: Props): ReactNode {
  const [styles, { quiet }] = [useStyles(), useTheme()];
  const [chosen, setChosen] = useState<DraftStop>();
  const chosenAt = stops.findIndex(({ key }) => key === chosen?.key);
  const without = (stop: DraftStop): DraftStop[] => stops.filter(({ key }) => key !== stop.key);

  /** For those who cannot drag. */
  function shift(stop: DraftStop, places: number): void {
    const reordered = without(stop);
    reordered.splice(chosenAt + places, 0, stop);
    onChange(reordered);
    setChosen(undefined);
  }

  return (
    <>
      <Sortable.Grid
        customHandle
        data={stops}
        rowGap={6}
        activeItemScale={1.02}
        dragActivationDelay={0}
        scrollableRef={scroller}
        keyExtractor={({ key }) => key}
        onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onChange(data)}
        renderItem={({ item, index }) => (
          <Row gap={0} style={styles.stop}>
            <Sortable.Handle>
              <Column testID={`grip ${index + 1}`} style={styles.grip}>
                <GripIcon color={quiet} size={20} />
              </Column>
            </Sortable.Handle>
            <Touchable
              label={`Stop ${index + 1}: ${item.label}`}
              style={styles.name}
              onPress={() => setChosen(item)}
            >
              <Text numberOfLines={1}>{`${index + 1}.  ${item.label}`}</Text>
            </Touchable>
            <IconButton
              plain
              icon={CloseIcon}
              label={`Delete stop ${index + 1}`}
              onPress={() => onChange(without(item))}
            />
          </Row>
        )}
      />
      {chosen && (
        <Dialog
          title={`Stop ${chosenAt + 1}`}
          body={chosen.label ?? undefined}
          onClose={() => setChosen(undefined)}
        >
          <Button
            label="Move on the map"
            onPress={() => (onMoveOnMap(chosenAt), setChosen(undefined))}
          />
          {chosenAt > 0 && <Button label="Visit earlier" onPress={() => shift(chosen, -1)} />}
          {chosenAt < stops.length - 1 && (
            <Button label="Visit later" onPress={() => shift(chosen, 1)} />
          )}
        </Dialog>
      )}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  stop: { borderRadius: RADIUS, backgroundColor: theme.surface },
  grip: { width: TOUCH, height: TOUCH + 4, alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1, minHeight: TOUCH, justifyContent: 'center' },
}));
