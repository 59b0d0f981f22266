export * from './driver';
export * from './harness';
export * from './samples';
