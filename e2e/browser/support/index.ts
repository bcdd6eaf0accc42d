export { expect } from '@playwright/test';
export * from './accounts.ts';
export * from './axe.ts';
export * from './fixtures.ts';
