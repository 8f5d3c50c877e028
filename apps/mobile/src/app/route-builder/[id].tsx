export { BuilderScreen as default } from '../../features/routes/BuilderScreen';
