import type { ProfileStatus, Registration } from '@laneworth/core/accounts';
import { z } from 'zod';

export interface TestLogin {
  label: string;
  email: string;
  /** Absent for the user who has not registered. */
  profile?: Registration & { status: ProfileStatus; rejectReason?: string };
}

/** Made-up people and dealerships. Each start resets them to these profiles. */
export const TEST_LOGINS: readonly TestLogin[] = [
  {
    label: 'Approved',
    email: 'approved@laneworth.test',
    profile: {
      status: 'approved',
      fullName: 'Dana Ortiz',
      dealershipName: 'Prairie Sample Motors',
      licenseNumber: 'P148203',
      state: 'TX',
      role: 'used_car_manager',
    },
  },
  { label: 'New', email: 'new@laneworth.test' },
  {
    label: 'Pending',
    email: 'pending@laneworth.test',
    profile: {
      status: 'pending',
      fullName: 'Marcus Bell',
      dealershipName: 'Lakeshore Sample Auto',
      licenseNumber: 'UD021457',
      state: 'OH',
      role: 'buyer',
    },
  },
  {
    label: 'Rejected',
    email: 'rejected@laneworth.test',
    profile: {
      status: 'rejected',
      rejectReason: 'We could not find this license number in the state’s dealer records.',
      fullName: 'Priya Nair',
      dealershipName: 'Gulf Sample Cars',
      licenseNumber: 'VI-1000000',
      state: 'FL',
      role: 'owner',
    },
  },
  {
    label: 'Suspended',
    email: 'suspended@laneworth.test',
    profile: {
      status: 'suspended',
      fullName: 'Cole Hansen',
      dealershipName: 'Summit Sample Trucks',
      licenseNumber: '43918',
      state: 'CO',
      role: 'appraiser',
    },
  },
];

/** Each start gives this address the administrator's role. */
export const ADMIN_TEST_LOGIN: TestLogin = {
  label: 'Administrator',
  email: 'admin@laneworth.test',
};

export const mailboxCodeSchema = z.object({ code: z.string() });
