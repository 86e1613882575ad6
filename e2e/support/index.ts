export { expect } from '@playwright/test';
export * from '../../apps/server/src/testing';
export * from './examples';
export * from './fixtures';
export * from './page';
export * from './desk';
