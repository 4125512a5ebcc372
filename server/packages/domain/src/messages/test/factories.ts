import type { Message } from '../schemas';

/** An unread message from a pharmacist, whose id and body follow from `sequence`. */
export function createMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `e0000000-0000-4000-8000-${String(sequence).padStart(12, '0')}`,
    patientId: 'a0000000-0000-4000-8000-000000000001',
    sequence,
    senderUserId: 'b0000000-0000-4000-8000-000000000009',
    senderName: 'Elena Vidal',
    senderRole: 'pharmacist',
    body: `Message ${sequence}`,
    attachmentIds: [],
    sentAt: '2027-01-12T06:30:00.000Z',
    receivedAt: '2027-01-12T06:30:00.000Z',
    readAt: null,
    ...overrides,
  };
}
