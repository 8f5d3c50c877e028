import type { Generated } from 'kysely';

export interface RelationshipTables {
  /** At most one row per pair of users, whoever asked. */
  friendships: {
    id: Generated<string>;
    requester_id: string;
    addressee_id: string;
    status: 'pending' | 'accepted' | 'declined';
    declined_at: Date | null;
    /** A declined request outlives its withdrawal, so that asking again stays silent. */
    withdrawn: Generated<boolean>;
    created_at: Date;
  };
  /** A view: each accepted friendship, once from each side. */
  friends: { user_id: string; friend_id: string };
  /** Former friends, once from each side, so that they are not suggested to each other. */
  former_friends: { user_id: string; other_id: string };
  blocks: { blocker_id: string; blocked_id: string; created_at: Date };
}
