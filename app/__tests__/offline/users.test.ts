import {createCamel, setCamelPhoto} from '../../redux/actions/camels';
import {
  changePassword,
  chooseLanguage,
  eraseAccount,
  register,
  signIn,
  signOut,
} from '../../redux/actions/session';
import {
  selectCamels,
  selectIsRestored,
  selectLanguage,
  selectUnsentCount,
  selectUser,
} from '../../redux/selectors';
import {
  addRaceDay,
  createMemoryServer,
  elapse,
  failNext,
  holdReplies,
  jpeg,
  settle,
  signedInPhone,
  startPhone,
} from '../support';

jest.useFakeTimers();

const UNSENT = {name: 'Unsent', sex: 'male'};

const everythingOn = ({services: {storage, files}, store}) =>
  JSON.stringify([[...storage.entries], [...files.contents], store.getState()]);

/** The token is revoked while an edit waits. */
const turnedAway = async () => {
  const world = await signedInPhone(addRaceDay);
  await world.phone.setOnline(false);
  await world.phone.dispatch(createCamel(UNSENT));
  world.owner.revokeOtherTokens();
  await world.phone.setOnline(true);
  return world;
};

test('a 401 returns to Sign-in, and keeps the queue and the cache for that user', async () => {
  const {phone, owner} = await turnedAway();
  expect(phone.select(selectUser)).toBeNull();
  await phone.restart();
  expect(phone.select(selectUser)).toBeNull();

  holdReplies(phone.link, 'GET /camels');
  await phone.signIn(owner);
  const both = [{name: 'Sabha'}, UNSENT];
  expect(phone.select(selectCamels)).toMatchObject(both);
  expect(await owner.api.camels.list()).toMatchObject(both);
});

test('another user on the phone neither sees nor sends them', async () => {
  const {phone, owner, server} = await turnedAway();
  const other = await server.signUp();
  await phone.signIn(other);
  await phone.restart();

  expect(JSON.stringify(phone.store.getState())).not.toMatch(/Sabha|Unsent/);
  expect(await other.api.camels.list()).toEqual([]);

  await phone.dispatch(signOut());
  await phone.signIn(owner);
  expect(await owner.api.camels.list()).toHaveLength(2);
});

test('a late reply for the previous user touches nothing', async () => {
  const {phone, server} = await signedInPhone(addRaceDay);
  const release = holdReplies(phone.link, 'GET /camels');
  await phone.restart();
  await phone.dispatch(signOut());
  holdReplies(phone.link, 'GET /camels');
  await phone.signIn(await server.signUp());

  release();
  await settle();
  expect(everythingOn(phone)).not.toContain('Sabha');
});

test('a late 401 for an old token does not end the new sign-in', async () => {
  const {phone, owner} = await signedInPhone();
  owner.revokeOtherTokens();
  const release = holdReplies(phone.link, 'GET /notes');
  await phone.restart();
  expect(phone.select(selectUser)).toBeNull();
  await phone.signIn(owner);

  release();
  await settle();
  expect(phone.select(selectUser)).not.toBeNull();
});

test('signing out offline clears the phone, and revokes the token later', async () => {
  const {phone, owner, camel} = await signedInPhone(addRaceDay);
  const {token} = phone.store.getState().session.account;
  await phone.setOnline(false);
  await phone.dispatch(setCamelPhoto(camel.id, jpeg()));
  expect(phone.select(selectUnsentCount)).toBe(1);

  await phone.dispatch(signOut());
  await settle();
  expect(everythingOn(phone)).not.toContain(owner.user.id);
  expect(phone.services.notifications.clear).toHaveBeenCalled();

  await phone.restart();
  await phone.setOnline(true);
  expect(phone.sent()).toMatchObject([
    {route: 'POST /auth/logout', headers: {authorization: `Bearer ${token}`}},
  ]);
  expect(everythingOn(phone)).not.toContain(token);
});

test('erasing the account clears the phone, even if another call meets the 401 first', async () => {
  const {phone, owner} = await signedInPhone(addRaceDay);
  const release = holdReplies(phone.link, 'POST /me/erase');
  const erased = phone.dispatch(eraseAccount(owner.credentials));
  await settle();
  await phone.dispatch(createCamel(UNSENT));
  await settle();
  expect(phone.select(selectUser)).toBeNull();

  release();
  await erased;
  expect(everythingOn(phone)).not.toContain(owner.user.id);
  expect(everythingOn(phone)).not.toContain(owner.user.email);
});

test('a wrong password signs nobody out', async () => {
  const {phone, owner} = await signedInPhone();
  await expect(
    phone.dispatch(signIn({...owner.credentials, password: 'wrong'})),
  ).rejects.toMatchObject({body: {code: 'wrong_credentials'}});
  await expect(
    phone.dispatch(
      changePassword({currentPassword: 'wrong', newPassword: 'long enough'}),
    ),
  ).rejects.toMatchObject({body: {code: 'wrong_password'}});
  expect(phone.select(selectUser)).not.toBeNull();
});

test('a slow server fails a call after 15 s', async () => {
  const server = createMemoryServer();
  const {credentials} = await server.signUp();
  const phone = await startPhone(server);
  failNext(phone.link, 'POST /auth/login', 'hang');
  const failed = jest.fn();

  phone.dispatch(signIn(credentials)).catch(error => failed(error.body.code));
  await elapse(14_900);
  expect(failed).not.toHaveBeenCalled();
  await elapse(200);
  expect(failed).toHaveBeenCalledWith('timeout');
});

test('the language follows the phone, then the choice on Sign-in, into a new account', async () => {
  const phone = await startPhone(createMemoryServer(), {phoneLanguage: 'ar'});
  expect(phone.select(selectIsRestored)).toBe(true);
  expect(phone.select(selectLanguage)).toBe('ar');

  await phone.dispatch(chooseLanguage('en'));
  await settle();
  await phone.restart();
  expect(phone.select(selectLanguage)).toBe('en');

  await phone.dispatch(chooseLanguage('ar'));
  await phone.dispatch(
    register({email: 'new@example.com', password: 'long enough'}),
  );
  expect(phone.select(selectUser).language).toBe('ar');
});
