export * from './coordinates';
export * from './line';
export * from './simplifyLine';
