export { QuickGameScreen as default } from '../features/quick-game';
