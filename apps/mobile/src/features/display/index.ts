export { DisplayLinkButton } from './display-link';
export { DisplayScreen } from './display-screen';
export { TvScreen } from './tv-screen';
