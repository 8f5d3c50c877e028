export { DriverScreen as default } from '../../features/profile/DriverScreen';
