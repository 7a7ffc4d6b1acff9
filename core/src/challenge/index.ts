export * from './challengeProgress';
export * from './excludeOverlappingRuns';
