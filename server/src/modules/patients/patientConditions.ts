// SQL conditions on the row of `patients` whose alias is `p`.
import { Prisma } from '../../generated/prisma/client';

export const HAS_OPEN_ALERT = Prisma.sql`EXISTS (SELECT FROM alerts WHERE patient_id = p.id AND status = 'open')`;

/** A discharged patient stays in follow-up until their last alert is closed. */
export const IS_IN_FOLLOW_UP = Prisma.sql`(p.status <> 'discharged' OR ${HAS_OPEN_ALERT})`;
