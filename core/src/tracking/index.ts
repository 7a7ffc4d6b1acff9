export * from './pace';
export * from './progress';
export * from './reducer';
export * from './route';
export * from './segments';
export * from './selectTrackPoints';
export * from './timingPlan';
export * from './types';
