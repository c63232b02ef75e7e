export * from './colors';
export * from './levelLooks';
export * from './mix';
export * from './palette';
export * from './scales';
export * from './type';
