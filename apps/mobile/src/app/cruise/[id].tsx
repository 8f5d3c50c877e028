export { CruiseScreen as default } from '../../features/cruise/CruiseScreen';
