export { ErrorBoundary, NotFoundScreen } from './dead-ends';
export { RootLayout } from './root-layout';
export { TabLayout } from './tab-layout';
