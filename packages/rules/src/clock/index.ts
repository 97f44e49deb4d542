export * from './clock';
export * from './presets';
export * from './structure';
