export { GuestsScreen as default } from '../../features/meets/GuestsScreen';
