export { InviteScreen as default } from '../../features/meets/InviteScreen';
