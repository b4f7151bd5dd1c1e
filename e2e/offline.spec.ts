import {expect, expectAccessible, snap, test} from './support';
import {startLiveRound} from './support/live.ts';
import {
  button,
  choice,
  field,
  noteCards,
  pickFile,
  shown,
  sidewaysPhoto,
} from './support/stable.ts';

const photoOf = (page, name) => page.getByRole('img', {name, exact: true});

test('edits made offline outlive a restart and reach a second phone', async ({
  server,
  owner,
  phone,
  page,
  secondPhone,
}) => {
  const {
    runners: [wadha],
    skipTo,
  } = await startLiveRound(server, owner, ['Wadha']);
  await skipTo(110);
  await wadha.gallop(0, 104);
  await owner.api.camels.setPhoto(wadha.camel.id, await sidewaysPhoto());
  // The result is fetched in the background, with nothing on screen to wait for.
  const resultFetched = page.waitForEvent('requestfinished', request =>
    request.url().includes('stats'),
  );
  await phone.signIn();
  await resultFetched;
  await expect(photoOf(page, 'Wadha')).toBeVisible();

  await phone.goOffline();
  await button(page, 'Add camel').click();
  await field(page, 'Name').fill('Sabha');
  await pickFile(button(page, 'From gallery'), await sidewaysPhoto());
  await button(page, 'Save').click();
  await button(page, /^Sabha/).click();
  await button(page, 'Edit camel').click();
  await field(page, 'Breed or colour').fill('Omani');
  await button(page, 'Save').click();
  await button(page, 'Add note').click();
  await choice(page, '4 stars').click();
  await field(page, 'Note (optional)').fill('Keen at dawn');
  await button(page, 'Save').click();
  await expect(noteCards(page)).toHaveCount(1);

  await page.reload();
  await expect(
    shown(page, 'You are offline. 4 changes are waiting.'),
  ).toBeVisible();
  await expect(button(page, /^Sabha/)).toContainText('Not sent yet');
  await expect(photoOf(page, 'Sabha')).toBeVisible();
  await expect(photoOf(page, 'Wadha')).toBeVisible();
  await snap(page, 'camels-offline');
  await button(page, /^Sabha/).click();
  await expect(shown(page, 'Omani')).toBeVisible();
  await snap(page, 'camel-detail-unsent');
  await choice(page, 'Notes').click();
  await expect(noteCards(page)).toHaveText([/Not sent yet.*Keen at dawn/]);
  await button(page, 'Back').click();

  await button(page, /^Wadha/).click();
  await snap(page, 'camel-detail-offline');
  await choice(page, 'Past races').click();
  await button(page, /Winter Cup/).click();
  await expect(button(page, 'Replay')).toBeVisible();
  await expect(shown(page, '1:40.0').first()).toBeVisible();

  await phone.goOnline();
  await expect.poll(() => owner.api.notes.list()).toHaveLength(1);
  const other = secondPhone.page;
  await secondPhone.signIn();
  await button(other, /^Sabha/).click();
  await expect(shown(other, 'Omani')).toBeVisible();
  await expect(photoOf(other, 'Sabha')).toBeVisible();
  await expect(noteCards(other)).toHaveAccessibleName(/^4 stars.*Keen at dawn/);
  await expect(page.getByText('Not sent yet')).toHaveCount(0);
});

test('a refused edit is kept with its reason, blocks nothing, and is warned of at sign-out', async ({
  owner,
  phone,
  page,
}) => {
  const wadha = await owner.addCamel('Wadha');
  await phone.signIn();
  await button(page, /^Wadha/).click();
  await phone.goOffline();
  await button(page, 'Add note').click();
  await choice(page, '2 stars').click();
  await field(page, 'Note (optional)').fill('Lame in the near fore');
  await button(page, 'Save').click();
  await expect(noteCards(page)).toHaveCount(1);
  await button(page, 'Back').click();
  await button(page, 'Add camel').click();
  await field(page, 'Name').fill('Sabha');
  await button(page, 'Save').click();

  await phone.openTab('Settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(
    '2 changes have not reached the server',
  );
  await button(page, 'Cancel').click();

  await owner.api.camels.remove(wadha.id);
  await phone.goOnline();
  await expect
    .poll(() => owner.api.camels.list())
    .toMatchObject([{name: 'Sabha'}]);
  await button(page, /^1 change was refused/).click();
  await expect(shown(page, 'Lame in the near fore')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('This no longer exists');
  await expectAccessible(page);
  await snap(page, 'unsent-changes');
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(shown(page, 'All sent')).toBeVisible();
});

test('a note that is being typed outlasts a password change on another phone', async ({
  owner,
  phone,
  page,
}) => {
  const newPassword = 'another long password';
  const openNoteForm = async () => {
    await button(page, /^Wadha/).click();
    await button(page, 'Add note').click();
  };
  await owner.addCamel('Wadha');
  await phone.signIn();
  await openNoteForm();
  await choice(page, '2 stars').click();
  await field(page, 'Note (optional)').fill('Lame in the near fore');

  await owner.api.me.changePassword({
    currentPassword: owner.password,
    newPassword,
  });
  await expect(
    shown(page, 'You have been signed out. Sign in again.'),
  ).toBeVisible();
  await field(page, 'Password').fill(newPassword);
  await button(page, 'Sign in').click();

  await openNoteForm();
  await snap(page, 'note-form-kept');
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.api.notes.list())
    .toMatchObject([{rating: 2, text: 'Lame in the near fore'}]);
});
