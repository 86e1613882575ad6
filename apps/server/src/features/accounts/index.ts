export { issueInvite, issueRescueCode, issueResetCode, renewInvite } from './codes';
export { accountRoutes } from './routes';
export { addBuilding, issueSetupToken } from './setup';
export { deactivateUsers, reactivateUser } from './users';
