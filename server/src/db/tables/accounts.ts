import type { JobRole, ProfileStatus } from '@laneworth/core/accounts';
import type { StateCode } from '@laneworth/core/regions';
import type { Generated } from 'kysely';

/** The `auth*` tables belong to Better Auth; only the columns that this server reads are typed. */
export interface AccountTables {
  authUser: { id: string; email: string };
  authSession: { id: string; userId: string; token: string; expiresAt: Date };
  profile: ProfileTable;
}

export interface ProfileTable {
  id: Generated<string>;
  authUserId: string;
  fullName: string;
  dealershipName: string;
  licenseNumber: string;
  state: StateCode;
  role: JobRole;
  status: Generated<ProfileStatus>;
  rejectReason: string | null;
  createdAt: Generated<Date>;
}
