export { PassScreen as default } from '../../features/pass';
