export { localPushGateway as createPushGateway } from '../realtime/push-gateway';

export const dismissAlerts = async (): Promise<void> => {};
