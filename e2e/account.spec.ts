import {randomUUID} from 'node:crypto';
import {expect, expectAccessible, resetCodeIn, snap, test} from './support';
import {button} from './support/stable.ts';

const press = (scope, name) => button(scope, name).click();
const field = (page, name) =>
  page.getByLabel(name, {exact: true}).filter({visible: true});

test('a newcomer registers, signs out and signs in again', async ({
  phone,
  page,
}) => {
  const email = `${randomUUID()}@example.com`;
  await phone.open();
  await press(page, 'Create a free account');
  await field(page, 'E-mail').fill('salem');
  await field(page, 'Password').fill('short');
  await press(page, 'Create account');
  await expect(page.getByText('Use at least 8 characters')).toBeVisible();
  await expect(page.getByText('Enter an address such as')).toBeVisible();
  await snap(page, 'register');
  await expectAccessible(page);

  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('long enough');
  await press(page, 'Create account');
  await phone.openTab('Settings');
  await snap(page, 'settings');
  await expectAccessible(page);
  await press(page, 'Sign out');
  await snap(page, 'sign-out');
  await press(page.getByRole('dialog'), 'Sign out');

  await field(page, 'E-mail').fill(` ${email.toUpperCase()} `);
  await field(page, 'Password').fill('not this one');
  await press(page, 'Sign in');
  await expect(page.getByText('Wrong e-mail or password')).toBeVisible();
  await phone.goOffline();
  await expect(page.getByText('You are offline')).toBeVisible();
  await snap(page, 'sign-in-offline');
  await phone.goOnline();

  await field(page, 'Password').fill('long enough');
  await press(page, 'Sign in');
  await expect(page.getByRole('tab', {name: 'Settings'})).toBeVisible();
});

test('a forgotten password is reset by mail, which ends other sign-ins', async ({
  server,
  owner,
  phone,
  secondPhone,
  page,
}) => {
  await secondPhone.signIn();
  await phone.open();
  await field(page, 'E-mail').fill(owner.email);
  await press(page, 'Forgot password?');
  await press(page, 'Send code');
  const code = resetCodeIn(await server.nextMailTo(owner.email));

  await field(page, 'Code from the e-mail').fill('1');
  await field(page, 'New password').fill('a brand new one');
  await press(page, 'Set password and sign in');
  await expect(
    page.getByText('The code is wrong or has expired'),
  ).toBeVisible();
  await snap(page, 'reset');
  await expectAccessible(page);

  await field(page, 'Code from the e-mail').fill(
    code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]),
  );
  await press(page, 'Set password and sign in');
  await expect(page.getByRole('tab', {name: 'Settings'})).toBeVisible();
  await expect(
    secondPhone.page.getByRole('button', {name: 'Sign in'}),
  ).toBeVisible();
});

test('the direction follows the language, also after a restart', async ({
  owner,
  phone,
  page,
}) => {
  const isLeftOfMap = async (settings, map) => {
    const [a, b] = await Promise.all(
      [settings, map].map(name => page.getByRole('tab', {name}).boundingBox()),
    );
    return a.x < b.x;
  };
  await phone.open();
  await field(page, 'E-mail').fill(owner.email);
  await field(page, 'Password').fill(owner.password);
  await press(page, 'العربية');
  await snap(page, 'sign-in-filled-ar');
  await press(page, 'تسجيل الدخول');
  await expect.poll(owner.api.me.get).toMatchObject({language: 'ar'});

  await page.reload();
  expect(await isLeftOfMap('الإعدادات', 'الخريطة')).toBe(true);
  await phone.openTab('الإعدادات');
  await snap(page, 'settings-ar');
  await page.getByRole('radio', {name: 'English'}).click();
  expect(await isLeftOfMap('Settings', 'Map')).toBe(false);
  await page.reload();
  expect(await isLeftOfMap('Settings', 'Map')).toBe(false);
});

test('settings reach the server, down to deleting the account', async ({
  owner,
  phone,
  page,
}) => {
  await phone.set({notifications: 'blocked'});
  await phone.signIn();
  await phone.openTab('Settings');
  await expect(page.getByText('Notifications are off')).toBeVisible();

  await page.getByRole('radio', {name: 'm/s'}).click();
  await page.getByRole('switch', {name: 'When a round starts'}).click();
  await page.getByRole('button', {name: 'Display name'}).click();
  await field(page, 'Display name').fill('  Al Wathba  stable ');
  await snap(page, 'rename');
  await press(page, 'Save');
  await expect.poll(owner.api.me.get).toMatchObject({
    speedUnit: 'ms',
    notifyRoundStart: false,
    notifyRoundEnd: true,
    displayName: 'Al Wathba stable',
  });

  await press(page, 'Contact support');
  await field(page, 'Message').fill('Tracker 2 will not charge.');
  await snap(page, 'support');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Send');
  await expect(page.getByText('Message sent')).toBeVisible();
  await snap(page, 'support-sent');
  await press(page, 'Done');

  await press(page, 'Change password');
  await field(page, 'Current password').fill(owner.password);
  await field(page, 'New password').fill('a brand new one');
  await press(page, 'Change password');
  await press(page, 'Done');

  const erase = async password => {
    await field(page, 'Password').fill(password);
    await press(page, 'Delete account');
    await press(page, 'Erase everything');
  };
  await press(page, 'Delete account');
  await erase(owner.password);
  await expect(page.getByText('Wrong password')).toBeVisible();
  await snap(page, 'erase');
  await erase('a brand new one');
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
  await expect(
    owner.api.auth.login({email: owner.email, password: 'a brand new one'}),
  ).rejects.toMatchObject({code: 'wrong_credentials'});
});
