import { Prisma } from '../../generated/prisma/client';

/** `ACTIVE_PROFESSIONAL` in SQL, on the row of `professionals` whose alias is `member`. */
export const IS_ACTIVE_MEMBER = Prisma.sql`member.user_id IS NOT NULL AND member.deactivated_at IS NULL`;
