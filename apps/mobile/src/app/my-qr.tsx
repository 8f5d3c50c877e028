export { MyQrScreen as default } from '../features/friends/MyQrScreen';
