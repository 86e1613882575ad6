export { lockHousehold } from './household-lock';
export { applyMove, cancelFutureRequests, openRequest, type HeldTime } from './lifecycle';
export { permitMove } from './moves';
export { findRequest, getRequest, mayReadRequest, presentSummary } from './presenting';
export { isHolding, LONGEST_HOLD, requests, type RequestRow } from './queries';
export { requestRoutes } from './routes';
export { notifyOtherSide, roomsFollowing } from './telling';
export { signature } from './wording';
