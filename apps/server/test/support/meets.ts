import { answerMeet, createMeet, getMeet, postComment } from '@car-meet-map/contract/meets';
import { HOUR } from '@car-meet-map/contract/time';

export const LOT = { lat: 57.7065, lng: 11.9385 };

/** A meet that starts an hour from the server's now, unless `details` say otherwise. */
export function hostMeet(server, host, details = {}) {
  const starts_at = new Date(+server.clock.now() + HOUR).toISOString();
  return host.call(createMeet, { body: { title: 'Friday Night', ...LOT, starts_at, ...details } });
}

export const about = (meet, body) => ({ params: { meetId: meet.id }, body });
export const reread = (user, meet) => user.call(getMeet, about(meet));
export const answer = (user, meet, state = 'going') =>
  user.call(answerMeet, about(meet, { state }));
export const comment = (user, meet, body = 'Hello') =>
  user.call(postComment, about(meet, { body }));
export const idsOf = ({ items }) => items.map(({ id }) => id);
