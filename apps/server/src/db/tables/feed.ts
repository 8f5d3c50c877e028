import type { FeedItem } from '@car-meet-map/contract/feed';
import type { NoticeType } from '@car-meet-map/contract/notices';
import type { PingAnswer } from '@car-meet-map/contract/pings';
import type { Generated } from 'kysely';

export interface FeedTables {
  pings: { id: Generated<string>; sender_id: string; message: string | null; created_at: Date };
  ping_answers: { ping_id: string; user_id: string; answer: PingAnswer };
  ping_mutes: { user_id: string; muted_id: string };
  /** Holds no text: a notice is worded from its subject when it is read or pushed. */
  notices: {
    id: Generated<string>;
    user_id: string;
    type: NoticeType;
    actor_id: string | null;
    meet_id: string | null;
    comment_id: string | null;
    ping_id: string | null;
    /** Above 1, it stands for several events and names nobody. */
    count: Generated<number>;
    read: Generated<boolean>;
    push_at: Date;
    created_at: Date;
  };
  /** Pushes that have not been accepted yet, one per device. */
  deliveries: { notice_id: string; session_id: string };
  /** Holds no place: the feed takes that from the meet or the route. */
  activities: {
    id: Generated<string>;
    kind: FeedItem['kind'];
    actor_id: string;
    meet_id: string | null;
    route_id: string | null;
    /** So that leaving "hidden" does not reveal what was done meanwhile. */
    while_hidden: boolean;
    created_at: Date;
  };
}
