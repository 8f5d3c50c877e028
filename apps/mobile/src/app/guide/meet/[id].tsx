export { ToMeetScreen as default } from '../../../features/guidance/DestinationScreen';
