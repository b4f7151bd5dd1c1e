import {RESET_CODE_LIFE_MIN} from '@midmar/core';
import {countBy, range} from 'es-toolkit';
import {afterAll, expect, it} from 'vitest';
import {ACCOUNT_LIMITS} from '../src/auth/limits.ts';
import {
  outcomeOf,
  resetCodeIn,
  startMailServer,
  startTestServer,
  tablesHolding,
  TEST_PASSWORD,
} from './support/index.ts';

const mail = await startMailServer();
const server = await startTestServer(mail.environment);
afterAll(async () => {
  await server.close();
  await mail.close();
});
const {api, http} = server.as();

const password = 'a new password';
const LIFE_MS = RESET_CODE_LIFE_MIN * 60_000;

const askForMail = async email => {
  await api.auth.forgot({email});
  return mail.nextMailTo(email);
};
const askForCode = async email => resetCodeIn(await askForMail(email));
const reset = (email, code) =>
  outcomeOf(api.auth.reset({email, code, password}));
const resetAtOnce = async (count, email, code) =>
  countBy(
    await Promise.all(range(count).map(() => reset(email, code))),
    outcome => outcome,
  );

it('signs in with the mailed code, sets the password and ends other sign-ins', async () => {
  const owner = await server.signUp();
  const {email} = owner;
  const code = await askForCode(email);
  expect(await outcomeOf(owner.api.me.get())).toBe('ok');

  const {token} = await api.auth.reset({email, code, password});
  expect(await server.as(token).api.me.get()).toEqual(owner.user);
  expect(await outcomeOf(owner.api.me.get())).toBe('unauthorized');
  expect(await outcomeOf(api.auth.login({email, password}))).toBe('ok');
  expect(
    await outcomeOf(api.auth.login({email, password: TEST_PASSWORD})),
  ).toBe('wrong_credentials');
});

it('writes in the user’s language, and takes the code in Arabic digits', async () => {
  const {email, api: phone} = await server.signUp();
  expect((await askForMail(email)).subject).toContain('password reset');
  await phone.me.update({language: 'ar'});
  const arabic = await askForMail(email);
  expect(arabic.subject).toContain('كلمة المرور');
  expect(arabic.html).toContain('dir="rtl"');
  const typed = [...resetCodeIn(arabic)].map(digit => '٠١٢٣٤٥٦٧٨٩'[digit]);
  expect(await reset(email, typed.join(' '))).toBe('ok');
});

it('keeps the code out of the database and the log', async () => {
  const {email} = await server.signUp();
  const code = await askForCode(email);
  expect(await tablesHolding(server.database, code)).toEqual([]);
  expect(server.logs.join()).not.toContain(code);
});

it('answers and limits an unknown address just as a known one', async () => {
  const {tries} = ACCOUNT_LIMITS.resetMails.byPair;
  for (const email of [(await server.signUp()).email, 'nobody@example.com']) {
    for (let n = 0; n < tries; n++) {
      expect(await http.post('/auth/forgot', {email})).toMatchObject({
        status: 204,
        data: '',
      });
    }
    expect(await outcomeOf(api.auth.forgot({email}))).toBe('too_many_requests');
    expect(await reset(email, '0')).toBe('wrong_reset_code');
  }
  expect(await tablesHolding(server.database, 'nobody@')).toEqual([]);
});

it('takes a code once, also when it is sent several times at once', async () => {
  const {email} = await server.signUp();
  const code = await askForCode(email);
  expect(await resetAtOnce(3, email, code)).toEqual({
    ok: 1,
    wrong_reset_code: 2,
  });
  expect(await reset(email, code)).toBe('wrong_reset_code');
});

it('stops the guesses from one address, also parallel ones', async () => {
  const {tries} = ACCOUNT_LIMITS.wrongResetCodes.byPair;
  const {email} = await server.signUp();
  const code = await askForCode(email);
  expect(await resetAtOnce(tries + 3, email, '0')).toEqual({
    wrong_reset_code: tries,
    too_many_requests: 3,
  });
  expect(await reset(email, code)).toBe('too_many_requests');
});

it('lets the owner in after strangers have used up every limit of the account', async () => {
  const {failedSignIns, resetMails, wrongResetCodes} = ACCOUNT_LIMITS;
  const {email} = await server.signUp();
  const strangers = range(
    failedSignIns.byAccount.tries / failedSignIns.byPair.tries,
  ).map(host => server.from(`198.51.100.${host}`).api.auth);
  let code;
  for (const stranger of strangers.slice(0, resetMails.byAccount.tries)) {
    await stranger.forgot({email});
    code = resetCodeIn(await mail.nextMailTo(email));
  }
  const useUp = ({tries}, guess) => range(tries).map(() => outcomeOf(guess()));
  await Promise.all(
    strangers.flatMap(stranger => [
      ...useUp(resetMails.byPair, () => stranger.forgot({email})),
      ...useUp(failedSignIns.byPair, () => stranger.login({email, password})),
      ...useUp(wrongResetCodes.byPair, () =>
        stranger.reset({email, code: '0', password}),
      ),
    ]),
  );
  expect(
    await outcomeOf(api.auth.login({email, password: TEST_PASSWORD})),
  ).toBe('too_many_requests');

  await api.auth.forgot({email});
  await server.sweep();
  expect(mail.unread.filter(({to}) => to.includes(email))).toEqual([]);
  expect(await reset(email, code)).toBe('ok');
  expect(await outcomeOf(api.auth.login({email, password}))).toBe('ok');
});

it.each([
  [LIFE_MS - 1, 'ok'],
  [LIFE_MS, 'wrong_reset_code'],
])('answers a code that is %i ms old with %s', async (ageMs, outcome) => {
  const {email} = await server.signUp();
  const code = await askForCode(email);
  server.clock.advance(ageMs);
  expect(await reset(email, code)).toBe(outcome);
});

it('takes only the account’s own newest code', async () => {
  const {email} = await server.signUp();
  const anothers = await askForCode((await server.signUp()).email);
  const older = await askForCode(email);
  const newest = await askForCode(email);
  expect(await reset(email, anothers)).toBe('wrong_reset_code');
  expect(await reset(email, older)).toBe('wrong_reset_code');
  expect(await reset(email, newest)).toBe('ok');
});

it('keeps the code when the new password is too short', async () => {
  const {email} = await server.signUp();
  const code = await askForCode(email);
  await expect(
    api.auth.reset({email, code, password: 'short'}),
  ).rejects.toMatchObject({status: 400, fields: [{field: 'password'}]});
  expect(await reset(email, code)).toBe('ok');
});

it('cancels the code when the password is changed', async () => {
  const {email, api: phone} = await server.signUp();
  const code = await askForCode(email);
  await phone.me.changePassword({
    currentPassword: TEST_PASSWORD,
    newPassword: 'remembered after all',
  });
  expect(await reset(email, code)).toBe('wrong_reset_code');
});
