export { ToFirstStopScreen as default } from '../../../features/guidance/DestinationScreen';
