export * from './MapCanvas';
export * from './MapPin';
export type * from './mapTypes';
