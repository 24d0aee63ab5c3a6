export * from './alerts';
export * from './crossings';
export * from './friends';
export * from './groups';
export * from './guards';
export * from './plans';
export * from './users';
