export { DisplayScreen as default } from '../../../features/display';
