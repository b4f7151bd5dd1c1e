import {expect, expectAccessible, snap, test} from './support';
import {startLiveRound} from './support/live.ts';
import {TIME_ZONE} from './support/server.ts';
import {
  button,
  choice,
  field,
  pickFile,
  shown,
  sidewaysPhoto,
} from './support/stable.ts';

const THIS_YEAR = Number(
  new Date().toLocaleDateString('en', {year: 'numeric', timeZone: TIME_ZONE}),
);

test.describe('in Arabic', () => {
  test.use({language: 'ar'});

  test('camels are entered and found as people type', async ({
    owner,
    phone,
    page,
  }) => {
    await owner.addCamel('أصايل', {birthYear: THIS_YEAR - 2});
    await owner.addCamel('Sabha', {registrationNo: 'AE-2041'});
    await owner.addCamel('<b>x</b>');
    const rows = button(page, /أنثى|بكرة/);
    const search = page.getByRole('searchbox');
    await phone.signIn();
    await expect(shown(page, 'في عزبتك 3 مطايا')).toBeVisible();

    await button(page, 'إضافة مطية').click();
    await field(page, 'الاسم').fill('  صَبحة ');
    await field(page, 'رقم الشريحة').fill('٩٨٥ ١٢٠ ٧٧');
    await field(page, 'سنة الميلاد').fill(String(THIS_YEAR + 2));
    await button(page, 'حفظ').click();
    await expect(page.getByRole('alert')).toHaveText(/^أدخل \d{4} أو أقل$/);
    await field(page, 'سنة الميلاد').fill(
      (THIS_YEAR - 3).toLocaleString('ar-u-nu-arab', {useGrouping: false}),
    );
    await expect(shown(page, 'الفئة العمرية: لقايا')).toBeVisible();
    await button(page, 'حفظ').click();
    await expect(rows).toHaveCount(4);
    await expectAccessible(page);

    for (const [typed, name] of [
      ['صبحه', 'صَبحة'],
      ['اصايل', 'أصايل'],
      ['SAB', 'Sabha'],
      ['985120', 'صَبحة'],
      ['ae ٢٠٤١', 'Sabha'],
      ['<b>', '<b>x</b>'],
    ]) {
      await search.fill(typed);
      await expect(rows).toHaveText([new RegExp(name)]);
    }
    await search.fill('شاهين');
    await button(page, 'عرض كل الهجن').click();
    await choice(page, 'حقايق').click();
    await expect(rows).toHaveText([/أصايل/]);
  });
});

test('a search starts from its top, draws further rows after a pause, and is cleared for a new camel', async ({
  owner,
  phone,
  page,
}) => {
  for (let number = 10; number < 30; number += 1) {
    await owner.addCamel(`Barq ${number}`);
  }
  const search = page.getByRole('searchbox');
  const first = button(page, /Barq 10/);
  await phone.signIn();
  await first.hover();
  await expect(button(page, /Barq 18/)).toBeAttached();
  await page.mouse.wheel(0, 600);
  await expect(button(page, /Barq 22/)).toBeAttached();
  await expect(first).not.toBeInViewport();

  await search.fill('barq');
  await expect(first).toBeInViewport();
  await search.fill('barq 27');
  await expect(button(page, /Barq \d/)).toHaveText([/Barq 27/]);
  await snap(page, 'one-match');
  await search.fill('barq 2');
  await expect(button(page, /Barq 28/)).toBeAttached();

  await button(page, 'Add camel').click();
  await field(page, 'Name').fill('Asayel');
  await button(page, 'Save').click();
  await expect(button(page, /Asayel/)).toBeInViewport();
});

test('a long list draws only the rows near the view, whatever the phone’s height', async ({
  owner,
  phone,
  page,
}) => {
  for (let number = 10; number < 50; number += 1) {
    await owner.addCamel(`Barq ${number}`);
  }
  await phone.signIn();
  await expect(button(page, /Barq 19/)).toBeAttached();

  for (let height = 800; height > 740; height -= 5) {
    await page.setViewportSize({width: 390, height});
    await page.waitForTimeout(200);
    expect(await button(page, /Barq \d/).count()).toBeLessThan(20);
  }
});

test('an edit sends only what changed, and a refused camera leaves the gallery', async ({
  owner,
  phone,
  page,
}) => {
  const {id} = await owner.addCamel('Sabha');
  const stored = () => owner.api.camels.get(id);
  await phone.signIn();
  await phone.set({promptAnswer: 'blocked'});
  await button(page, /^Sabha/).click();
  await button(page, 'Edit camel').click();

  await button(page, 'Take photo').click();
  await expect(shown(page, /^Camera access is off/)).toBeVisible();
  await expect(button(page, 'Take photo')).toBeHidden();
  await pickFile(button(page, 'From gallery'), Buffer.from('%PDF-1.7'));
  await expect(page.getByRole('alert')).toContainText(
    'That file is not a photo',
  );
  await snap(page, 'camel-form-no-camera');
  await pickFile(button(page, 'From gallery'), await sidewaysPhoto());
  await field(page, 'Breed or colour').fill('Omani');
  await owner.api.camels.update(id, {name: 'Sabha II'});
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject({
    name: 'Sabha II',
    breed: 'Omani',
    photoUrl: expect.any(String),
  });

  await button(page, 'Edit camel').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject({photoUrl: null});
});

test('a run shows in form and ranking, and outlives its camel', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const {
    runners: [sabha, shaheen],
    skipTo,
  } = await startLiveRound(server, owner, ['Sabha', 'Shaheen']);
  await owner.api.camels.update(shaheen.camel.id, {sex: 'male'});
  const deleteSabha = async () => {
    await button(page, /^Sabha/).click();
    await button(page, 'Edit camel').click();
    await field(page, 'Owner').fill('Sold');
    await button(page, 'Delete camel').click();
    await button(page, 'Delete').click();
  };
  await phone.set({notifications: 'blocked'});
  await phone.signIn();
  await deleteSabha();
  await expect(page.getByRole('alert')).toContainText(
    'The camel is in a live round',
  );
  await button(page, 'Cancel').click();

  await skipTo(130);
  await sabha.gallop(0, 104);
  await shaheen.gallop(0, 128, 8);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  // They were at speed from the first fix, so neither has a running time.
  await expect(shown(page, /^Best time from Start1:40\.0/)).toBeVisible();
  await expect(shown(page, '36.0 km/hTop speed')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'camel-detail');

  await button(page, 'Back').click();
  await button(page, 'Ranking').click();
  const placings = page.getByRole('checkbox');
  await expect(placings).toHaveText([
    /^1.*Sabha.*1:40\.0.*Fastest/,
    /^2.*Shaheen.*2:05\.0.*\+25\.0\ss/,
  ]);
  await placings.first().click();
  await expect(button(page, 'Compare')).toBeDisabled();
  await expectAccessible(page);
  await snap(page, 'ranking');
  await button(page, 'Filter: All ages · Time from Start').click();
  await choice(page, 'Male').click();
  await button(page, 'Done').click();
  await expect(placings).toHaveText([/^1.*Shaheen.*2:05\.0.*Fastest/]);
  await placings.click();
  await button(page, 'Compare').click();
  await expect(page.getByRole('heading', {name: /^Compare/})).toBeVisible();

  await page.reload();
  await deleteSabha();
  await expect(shown(page, '1 camel in your stable')).toBeVisible();
  await button(page, /^Shaheen/).click();
  await button(page, 'Change device').click();
  await page
    .getByRole('dialog')
    .getByText(sabha.device.displayName, {exact: true})
    .click();
  await expect
    .poll(() => owner.api.camels.list())
    .toMatchObject([{name: 'Shaheen', deviceId: sabha.device.id}]);
  await choice(page, 'Past races').click();
  await expectAccessible(page);
  await button(page, /Winter Cup/).click();
  await expect(shown(page, 'deleted camel').first()).toBeVisible();
});
