export { PassScreen } from './pass-screen';
