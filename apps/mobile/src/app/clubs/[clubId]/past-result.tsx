export { PastResultScreen as default } from '../../../features/history';
