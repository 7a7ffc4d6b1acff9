export * from './api';
export * from './challenge';
export * from './course';
export * from './format';
export * from './geo';
export * from './race';
export * from './time';
export * from './tracking';
