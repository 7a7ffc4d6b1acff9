export * from './HeaderlessScreen';
export * from './ListScreen';
export * from './PagedListScreen';
export * from './QueryView';
export * from './ScrollScreen';
