import { findProfile, submitRegistration } from '@laneworth/server/services/accounts/profiles';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestUser, REGISTRATION } from '../support/test-users';
import { createTestAdmin, type TestAdmin } from './test-admin';

const REASON = 'The license has expired.';

let server: TestServer;
let admin: TestAdmin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await createTestAdmin(server);
});
afterAll(() => server.stop());
afterEach(async () => {
  vi.restoreAllMocks();
  await server.context.db.deleteFrom('profile').execute();
});

const getPage = (query = {}) => admin.getJson(`/registrations?${new URLSearchParams(query)}`);
const listNames = async (query) => (await getPage(query)).registrations.map((row) => row.fullName);
const getProfile = ({ authUserId }) => findProfile(server.context.db, authUserId);
const listEmails = ({ email }) => server.mailbox.messages.filter(({ to }) => to === email);

async function registerDealer(fields = {}) {
  const { id } = await createTestUser(server.context, null);
  await submitRegistration(server.context.db, id, { ...REGISTRATION, ...fields });
}

async function createRegistration(status) {
  const { email } = await createTestUser(server.context, status);
  return (await getPage({ search: email })).registrations[0];
}

function postDecision({ id, revision }, action, reason = REASON) {
  return admin.sendRequest('POST', `/registrations/${id}/decision`, { action, revision, reason });
}

describe('the list', () => {
  it.each(["o'brien", '  CARS   tom ', 'ud021457', 'UD-021', '100%'])(
    'is searched by %j',
    async (search) => {
      await registerDealer();
      await registerDealer({
        fullName: 'Tom O’Brien',
        dealershipName: '100% Cars',
        licenseNumber: 'UD-021 457',
      });
      expect(await listNames({ search })).toEqual(['Tom O’Brien']);
    },
  );

  it.each(['%', '_', "'; --", 'a\0zz'])('reads the search %j as text', async (search) => {
    await registerDealer();
    expect(await listNames({ search })).toEqual([]);
  });

  it('is filtered by status, and counts every status', async () => {
    for (const status of ['pending', 'approved', 'approved']) await createRegistration(status);
    expect(await getPage({ status: 'pending' })).toMatchObject({
      registrations: [{ status: 'pending' }],
      totalCount: 1,
      statusCounts: { pending: 1, approved: 2, rejected: 0, suspended: 0 },
    });
  });

  it('pages through pending registrations, oldest first', async () => {
    for (let index = 0; index < 27; index++) await registerDealer({ fullName: `Dealer ${index}` });
    expect(await listNames({ status: 'pending', pageIndex: 1 })).toEqual([
      'Dealer 25',
      'Dealer 26',
    ]);
  });

  it('flags a license that repeats within a state, in any punctuation', async () => {
    await registerDealer({ licenseNumber: 'P123456' });
    await registerDealer({ licenseNumber: 'P-123 456' });
    await registerDealer({ licenseNumber: 'P123456', state: 'OH' });
    const { registrations } = await getPage({ status: 'pending' });
    expect(registrations.map((row) => row.sameLicenseCount)).toEqual([1, 1, 0]);
  });
});

describe('a decision', () => {
  it.each([
    ['approve', 'pending', 'approved'],
    ['approve', 'rejected', 'approved'],
    ['reject', 'pending', 'rejected'],
    ['suspend', 'approved', 'suspended'],
    ['reinstate', 'suspended', 'approved'],
  ])('to %s changes %s to %s', async (action, status, expected) => {
    const registration = await createRegistration(status);
    await postDecision(registration, action);
    expect((await getProfile(registration)).status).toBe(expected);
  });

  it.each([
    ['approve', 'approved'],
    ['approve', 'suspended'],
    ['reject', 'approved'],
    ['suspend', 'pending'],
    ['reinstate', 'pending'],
    ['reinstate', 'rejected'],
  ])('to %s is refused in status %s', async (action, status) => {
    const registration = await createRegistration(status);
    expect((await postDecision(registration, action)).statusCode).toBe(409);
    expect((await getProfile(registration)).status).toBe(status);
  });

  it.each([
    ['approve', 'pending', 'Your Laneworth registration is approved'],
    ['reject', 'pending', 'Your Laneworth registration was not approved'],
    ['suspend', 'approved', 'Your Laneworth account is suspended'],
    ['reinstate', 'suspended', 'Your Laneworth account is reinstated'],
  ])('to %s emails the dealer', async (action, status, subject) => {
    const registration = await createRegistration(status);
    await postDecision(registration, action);
    expect(listEmails(registration)).toMatchObject([{ subject }]);
  });

  it('to reject needs a reason', async () => {
    const response = await postDecision(await createRegistration('pending'), 'reject', ' \n');
    expect(response.statusCode).toBe(400);
  });

  it('to reject gives the dealer the reason', async () => {
    const registration = await createRegistration('pending');
    await postDecision(registration, 'reject');
    expect((await getProfile(registration)).rejectReason).toBe(REASON);
    expect(listEmails(registration)[0].text).toContain(REASON);
  });

  it('is in the audit log', async () => {
    await postDecision(await createRegistration('approved'), 'suspend');
    expect((await admin.getJson('/audit-events')).events[0]).toMatchObject({
      actor: admin.email,
      action: 'registration.suspend',
      summary: 'Suspended Dana Ortiz (Prairie Motors).',
    });
  });

  it('stands after a mail failure, which is reported', async () => {
    const registration = await createRegistration('pending');
    vi.spyOn(server.mailbox, 'sendMail').mockRejectedValue(new Error('SMTP is down'));
    expect((await postDecision(registration, 'approve')).json()).toEqual({ isEmailSent: false });
    expect((await getProfile(registration)).status).toBe('approved');
  });

  it('is refused if the dealer changed the details after they were listed', async () => {
    const registration = await createRegistration('pending');
    const changedDetails = { ...REGISTRATION, licenseNumber: 'P999999' };
    await submitRegistration(server.context.db, registration.authUserId, changedDetails);
    expect((await postDecision(registration, 'approve')).statusCode).toBe(409);
  });

  it('excludes a concurrent one', async () => {
    const registration = await createRegistration('pending');
    const responses = await Promise.all(
      ['reject', 'approve'].map((action) => postDecision(registration, action)),
    );
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });
});
