import { listFeed } from '@car-meet-map/contract/feed';
import {
  getMeet,
  listGuests,
  listLiveMeets,
  listMeetsInBox,
  listMeetsTonight,
  listMyMeets,
  listUpcomingMeets,
} from '@car-meet-map/contract/meets';

export const MEET_LISTS = [
  listMeetsTonight,
  listLiveMeets,
  listUpcomingMeets,
  listMyMeets,
  listMeetsInBox,
];

/** What a change to a meet makes out of date. */
export const MEETS = [getMeet, listGuests, listFeed, ...MEET_LISTS];
