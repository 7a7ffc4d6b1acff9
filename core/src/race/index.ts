export * from './category';
export * from './raceProgress';
export * from './raceStatus';
export * from './ranking';
export * from './registrationStatus';
export * from './runOutcome';
export * from './splits';
export * from './validity';
