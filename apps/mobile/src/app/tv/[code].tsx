export { TvScreen as default } from '../../features/display';
