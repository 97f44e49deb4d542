export * from './people';
export * from './server';
export * from './tournaments';
