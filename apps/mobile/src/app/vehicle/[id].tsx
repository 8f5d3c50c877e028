export { VehicleScreen as default } from '../../features/profile/VehicleScreen';
