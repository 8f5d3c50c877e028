import type { MeetSummary } from '@car-meet-map/contract/meets';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMe } from '../../session/queries';
import { Dot, Tag, TypeTag } from '../../ui/Chip';
import { useNow } from '../../ui/clock';
import { joinFacts } from '../../ui/format';
import { LockIcon } from '../../ui/icons';
import { Card, Column, Row, READ_CONTENT, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { useDistanceTo } from '../presence/presence-context';
import { describeEnd, describeStart, shortPlace } from './wording';

const TIME_WIDTH = 72;
const MY_ANSWERS = { going: "You're going", interested: 'Interested', none: undefined };

export function MeetCard({ meet }: { meet: MeetSummary }): ReactNode {
  const { id, title, types, status, is_private, rsvp_counts } = meet;
  const [theme, styles] = [useTheme(), useStyles()];
  const { fontScale } = useWindowDimensions();
  const live = status === 'live';
  const [clock, note] = describeStart(meet, useNow());
  const where = joinFacts(
    live && describeEnd(meet),
    shortPlace(meet.place_label),
    useDistanceTo(meet),
  );
  const mine = meet.host_id === useMe().id ? 'Hosting' : MY_ANSWERS[meet.my_rsvp];
  const going = `${rsvp_counts.going} going`;

  return (
    <Touchable label={READ_CONTENT} style={styles.target} onPress={() => router.push(`/m/${id}`)}>
      <Card style={[styles.card, live && { borderColor: `${theme.live}66` }]}>
        <Column gap={2} grow>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small">{joinFacts(where, meet.host?.simulated && 'Simulated')}</Text>
          <Row gap={6} style={styles.tags}>
            {status === 'cancelled' && <Tag text="Cancelled" color={theme.error} />}
            {status !== 'cancelled' && mine && <Tag text={mine} color={theme.accentText} />}
            {types.map((type) => (
              <TypeTag key={type} type={type} />
            ))}
            <Row gap={5} style={styles.count}>
              {is_private && (
                <LockIcon role="img" aria-label="Private" color={theme.quiet} size={15} />
              )}
              <Text variant="small">{going}</Text>
            </Row>
          </Row>
        </Column>
        <Column gap={0} style={{ width: TIME_WIDTH * fontScale }}>
          <Row gap={6}>
            {live && <Dot color={theme.live} size={9} />}
            <Text variant="heading" role="none" tone={live ? 'live' : 'text'} style={styles.clock}>
              {live ? 'Now' : clock}
            </Text>
          </Row>
          {!live && <Text variant="small">{note}</Text>}
        </Column>
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { paddingBottom: 8 },
  // Reversed, so that a screen reader starts with the title.
  card: { flexDirection: 'row-reverse', borderWidth: 1, borderColor: theme.surface },
  clock: { fontSize: 24, lineHeight: 26, flexShrink: 1 },
  tags: { flexWrap: 'wrap', marginTop: 6 },
  count: { marginLeft: 'auto' },
}));
