// Shared by the server's tests and the browser's, so nothing here may import a test runner.
export * from './client';
export * from './seeding';
export * from './server';
