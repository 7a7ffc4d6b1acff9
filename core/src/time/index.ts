export * from './plainDate';
export * from './units';
