import type { Operation } from '@senda/domain';
import { getDeliveryState } from './deliveryState';

const RECEIVED_AT = '2027-01-12T09:00:00.000Z';
const SEEN_AT = '2027-01-12T09:10:00.000Z';
const record = { id: 'record', receivedAt: RECEIVED_AT };

describe('getDeliveryState', () => {
  it('returns notSent without a record', () => {
    expect(getDeliveryState({ record: null, receipts: [] }, [])).toEqual({ status: 'notSent' });
  });

  it("returns notReceived until the server's copy arrives", () => {
    const state = getDeliveryState({ record: { ...record, receivedAt: null }, receipts: [] }, []);

    expect(state).toEqual({ status: 'notReceived' });
  });

  it('returns notReceived while the follow-up answer of a received reading is queued', () => {
    const followUp: Operation = {
      id: 'operation',
      type: 'measurement.answerFollowUp',
      occurredAt: RECEIVED_AT,
      payload: { measurementId: record.id, isUnwell: true },
    };

    expect(getDeliveryState({ record, receipts: [] }, [followUp])).toEqual({
      status: 'notReceived',
    });
  });

  it('returns received when the team has seen only the amber alert of two', () => {
    const state = getDeliveryState(
      {
        record,
        receipts: [
          { level: 'amber', seenAt: SEEN_AT },
          { level: 'red', seenAt: null },
        ],
      },
      [],
    );

    expect(state).toEqual({ status: 'received', since: RECEIVED_AT });
  });

  it('returns seen once a professional has acted', () => {
    const state = getDeliveryState({ record, receipts: [{ level: 'red', seenAt: SEEN_AT }] }, []);

    expect(state).toEqual({ status: 'seen', since: SEEN_AT });
  });
});
