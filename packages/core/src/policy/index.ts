export * from './access.ts';
export * from './courseChanges.ts';
export * from './eventChanges.ts';
export * from './listOrder.ts';
export * from './review.ts';
export * from './runRecord.ts';
export * from './signIn.ts';
export * from './standing.ts';
