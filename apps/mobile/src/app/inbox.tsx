export { InboxScreen as default } from '../features/notices/InboxScreen';
