export { QuickGameScreen } from './quick-game-screen';
