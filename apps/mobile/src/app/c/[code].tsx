export { JoinCruiseScreen as default } from '../../features/cruise/JoinCruiseScreen';
