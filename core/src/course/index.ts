export * from './checkpoints';
export * from './CourseError';
export * from './courseLine';
export * from './editCheckpoints';
export * from './types';
