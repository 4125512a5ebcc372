export * from './schemas';
export type { SocketAcknowledgement } from './socketEvents';
export { UNREAD_MESSAGE_GROUP } from './sync';
export * from './thread';
