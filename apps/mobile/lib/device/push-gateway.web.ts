export { localPushGateway as createPushGateway } from '../realtime/push-gateway';
