import type { Guidance } from '@car-meet-map/client/guidance/guide';
import type { TurnKind } from '@car-meet-map/contract/routes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useUnits } from '../../session/units';
import * as icons from '../../ui/icons';
import { Column, Row, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { useIsLocationOff } from '../presence/LocationOff';
import { usePresenceState } from '../presence/presence-context';
import type { Navigation } from './navigation';
import { setMuted, useMuted } from './voice';
import { wordStep } from './wording';

const ARROWS: Record<TurnKind, icons.Icon> = {
  depart: icons.UpIcon,
  straight: icons.UpIcon,
  slight_left: icons.SlightLeftIcon,
  left: icons.LeftIcon,
  slight_right: icons.SlightRightIcon,
  right: icons.RightIcon,
  u_turn: icons.UndoIcon,
  merge: icons.MergeIcon,
  roundabout: icons.RoundaboutIcon,
  stop: icons.PinIcon,
  finish: icons.FlagIcon,
};

const PREFACES: Partial<Record<Guidance['status'], string>> = {
  off: 'Off route',
  approaching: 'To the route',
};

function arrowOf({ step, bearing }: Guidance): [icons.Icon, degrees: number] {
  if (step.kind === 'beeline') return [icons.UpIcon, step.bearing - bearing];
  if (step.kind === 'turn') return [ARROWS[step.turn.kind], 0];
  return [step.kind === 'finished' ? ARROWS.finish : ARROWS.u_turn, 0];
}

/** The next turn and its distance, large enough for a glance. */
export function TurnBanner({ navigation }: { navigation: Navigation }): ReactNode {
  const [styles, { onAccent }, units, muted] = [useStyles(), useTheme(), useUnits(), useMuted()];
  const guidance = useStore(navigation.guidance);
  const hasGps = usePresenceState(({ signal }) => signal === 'good');

  const waiting = useIsLocationOff()
    ? ['No position', 'Guidance needs GPS']
    : ['Finding you', 'Guidance starts with GPS'];
  const [headline, detail] = guidance ? wordStep(guidance, units) : waiting;
  const [Arrow, degrees] = guidance ? arrowOf(guidance) : [icons.NoLocationIcon, 0];
  const preface = guidance && (hasGps ? PREFACES[guidance.status] : 'No GPS');
  const Speaker = muted ? icons.MutedIcon : icons.SoundIcon;
  return (
    <Row testID="turn" gap={14} style={styles.banner}>
      <View style={{ transform: [{ rotate: `${degrees}deg` }] }}>
        <Arrow color={onAccent} size={48} />
      </View>
      <Column gap={0} grow>
        {preface && (
          <Text variant="section" role="alert" style={styles.ink}>
            {preface}
          </Text>
        )}
        <Text variant="title" style={styles.ink}>
          {headline}
        </Text>
        <Text variant="strong" numberOfLines={3} style={styles.ink}>
          {detail}
        </Text>
      </Column>
      <Touchable
        label={muted ? 'Unmute' : 'Mute'}
        style={styles.speaker}
        onPress={() => setMuted(!muted)}
      >
        <Speaker color={onAccent} size={26} />
      </Touchable>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  banner: {
    minHeight: 88,
    paddingVertical: 10,
    paddingLeft: 18,
    borderRadius: 20,
    backgroundColor: theme.accent,
    boxShadow: '0 4px 12px #0005',
  },
  ink: { color: theme.onAccent },
  speaker: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
}));
