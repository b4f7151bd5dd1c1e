import {afterAll, describe, expect, it} from 'vitest';
import {ACCOUNT_LIMITS} from '../src/auth/limits.ts';
import {outcomeOf, startTestServer, TEST_PASSWORD} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);

const signIn = async (email, password = TEST_PASSWORD) => {
  const {token} = await server.as().api.auth.login({email, password});
  return server.as(token).api;
};

describe('preferences', () => {
  it('change only in the fields that are sent', async () => {
    const {api, user} = await server.signUp();
    const changes = {
      displayName: 'سالم',
      language: 'ar',
      notifyRoundEnd: false,
    };
    await api.me.update({...changes, email: 'a@example.com', passwordHash: ''});
    expect(await api.me.get()).toEqual({...user, ...changes});
    expect(await outcomeOf(signIn(user.email))).toBe('ok');
  });

  it('keep the later of two edits, field by field', async () => {
    const {editingAt} = await server.signUp();
    const now = server.clock.now();
    await editingAt(now - 1000).me.update({displayName: 'Later'});
    expect(
      await editingAt(now - 2000).me.update({
        displayName: 'Earlier',
        speedUnit: 'ms',
      }),
    ).toMatchObject({displayName: 'Later', speedUnit: 'ms'});
  });
});

describe('push tokens', () => {
  it('are one to a phone, and leave with its sign-out', async () => {
    const {api, email} = await server.signUp();
    const tablet = await signIn(email);
    await api.me.registerPushToken({token: 'replaced'});
    await api.me.registerPushToken({token: 'phone'});
    await tablet.me.registerPushToken({token: 'tablet'});
    expect((await api.me.get()).pushTokens).toEqual(['phone', 'tablet']);

    await tablet.auth.logout();
    expect(await outcomeOf(tablet.me.get())).toBe('unauthorized');
    expect((await api.me.get()).pushTokens).toEqual(['phone']);
  });

  it('move with the phone to whoever registers them', async () => {
    const first = await server.signUp();
    const second = await server.signUp();
    const register = ({api}) => api.me.registerPushToken({token: 'lent'});
    await Promise.all([first, second, first, second].map(register));
    await register(first);
    await register(second);
    expect((await first.api.me.get()).pushTokens).toEqual([]);
    expect((await second.api.me.get()).pushTokens).toEqual(['lent']);
  });
});

describe('changing the password', () => {
  const newPassword = 'كلمة مرور جديدة';
  const change = (api, currentPassword) =>
    outcomeOf(api.me.changePassword({currentPassword, newPassword}));

  it('ends the other sign-ins and keeps this one', async () => {
    const {api, email} = await server.signUp();
    const other = await signIn(email);
    expect(await change(api, TEST_PASSWORD)).toBe('ok');
    expect(await outcomeOf(api.me.get())).toBe('ok');
    expect(await outcomeOf(other.me.get())).toBe('unauthorized');
    expect(await outcomeOf(signIn(email))).toBe('wrong_credentials');
    expect(await outcomeOf(signIn(email, newPassword))).toBe('ok');
  });

  it('leaves no sign-in that was made with the old password meanwhile', async () => {
    const {api, email} = await server.signUp();
    const phones = [];
    const keepSigningIn = () =>
      signIn(email).then(phone => {
        phones.push(phone);
        return keepSigningIn();
      });
    await Promise.all([
      outcomeOf(keepSigningIn()),
      outcomeOf(keepSigningIn()),
      change(api, TEST_PASSWORD),
    ]);
    expect(
      await Promise.all(phones.map(phone => outcomeOf(phone.me.get()))),
    ).not.toContain('ok');
  });

  it('stops a stolen phone from guessing, and not the owner from changing it', async () => {
    const {api, email} = await server.signUp();
    const stolen = await signIn(email);
    for (let n = 0; n < ACCOUNT_LIMITS.wrongPasswordsByToken.tries; n++) {
      expect(await change(stolen, 'a guess')).toBe('wrong_password');
    }
    expect(await change(stolen, TEST_PASSWORD)).toBe('too_many_requests');
    expect(await change(api, TEST_PASSWORD)).toBe('ok');
  });
});
