import { JOB_ROLE_LABELS, JOB_ROLES } from '@laneworth/core/accounts';
import { getRegionName, REGION_CODES, type RegionCode, STATE_CODES } from '@laneworth/core/regions';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Shown beside the label, and searched with it. */
  detail?: string;
  /** Searched, but not shown. */
  keyword?: string;
}

function toRegionChoice<Code extends RegionCode>(code: Code): Choice<Code> {
  return { value: code, label: getRegionName(code), detail: code };
}

export const STATE_CHOICES = STATE_CODES.map(toRegionChoice);
export const REGION_CHOICES = REGION_CODES.map(toRegionChoice);
export const JOB_ROLE_CHOICES = JOB_ROLES.map((role) => ({
  value: role,
  label: JOB_ROLE_LABELS[role],
}));
