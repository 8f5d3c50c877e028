import { answerMeet, type Meet } from '@car-meet-map/contract/meets';
import type { ReactNode } from 'react';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
import { CheckIcon } from '../../ui/icons';
import { Row, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, themedStyles, TOUCH, useTheme } from '../../ui/theme';
import { usePushRequest } from '../notices/push-registration';
import { MEETS } from './reads';
import { isOn } from './wording';

const CHOICES = [
  ['going', 'Going'],
  ['interested', 'Interested'],
] as const;

/** Tapping my answer again takes it back. */
export function Rsvp({ meet }: { meet: Meet }): ReactNode {
  const [theme, styles] = [useTheme(), useStyles()];
  const answering = useWrite(answerMeet, { refreshes: MEETS, onDone: usePushRequest() });
  return (
    <>
      <Row role="group" aria-label="Your answer" gap={4} style={styles.track}>
        {CHOICES.map(([state, name]) => {
          const chosen = meet.my_rsvp === state;
          const label = `${name} · ${meet.rsvp_counts[state]}`;
          return (
            <Touchable
              key={state}
              role="checkbox"
              label={label}
              aria-checked={chosen}
              disabled={answering.busy || !isOn(meet)}
              style={[styles.choice, chosen && { backgroundColor: theme.text }]}
              onPress={() =>
                answering.send({
                  params: { meetId: meet.id },
                  body: { state: chosen ? 'none' : state },
                })
              }
            >
              {chosen && <CheckIcon color={theme.background} size={18} />}
              <Text variant="strong" style={[styles.label, chosen && { color: theme.background }]}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <WriteFailure failure={answering.failure} />
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { padding: 4, borderRadius: RADIUS, backgroundColor: theme.surface },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH,
    borderRadius: RADIUS - 4,
    backgroundColor: theme.raised,
  },
  label: { fontSize: 16, flexShrink: 1 },
}));
