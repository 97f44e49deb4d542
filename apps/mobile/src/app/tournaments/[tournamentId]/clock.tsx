export { LiveClockScreen as default } from '../../../features/clock';
