export { MoveMeetScreen as default } from '../../features/meets/MoveMeetScreen';
