import {expect, expectAccessible, snap, test} from '../support';
import {button, choice, field, noteCards, shown} from '../support/stable.ts';

test('10. Notes and ratings', async ({owner, phone, page}) => {
  const {id: camelId} = await owner.addCamel('Sabha');
  await owner.api.notes.create({camelId, rating: 3, text: 'Slow to break'});
  const cup = await owner.addRace({name: 'Winter Cup'});
  await owner.addRace({name: 'Spring Trial'});
  await phone.signIn();
  await button(page, /^Sabha/).click();
  await expect(shown(page, '3.0Average rating')).toBeVisible();

  await button(page, 'Add note').click();
  await field(page, 'Note (optional)').fill('x'.repeat(1001));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Rating is required',
    'Use at most 1000 characters',
  ]);
  await choice(page, '4 stars').click();
  await field(page, 'Note (optional)').fill('Strong finish');
  await expect(shown(page, '13 of 1,000')).toBeVisible();
  await button(page, /^Link to a race/).click();
  await page.getByRole('searchbox', {name: 'Search races'}).fill('WINTER');
  await expect(button(page, /^Spring Trial/)).toBeHidden();
  await button(page, /^Winter Cup/).click();
  await expectAccessible(page);
  await snap(page, 'note-form');
  await button(page, 'Save').click();

  await expect(noteCards(page)).toHaveText([
    /Strong finishWinter Cup$/,
    /Slow to break$/,
  ]);
  await expect(noteCards(page).first()).toHaveAccessibleName(/^4 stars/);
  await expect(shown(page, '3.5')).toBeVisible();
  await expect
    .poll(() => owner.api.notes.list({camelId}))
    .toMatchObject([{rating: 4, raceId: cup.id}, {rating: 3}]);
  await expectAccessible(page);

  await noteCards(page).last().click();
  await choice(page, '5 stars').click();
  await button(page, 'Save').click();
  await expect(shown(page, '4.5')).toBeVisible();

  await noteCards(page).first().click();
  await button(page, 'Delete note').click();
  await button(page, 'Delete').click();
  await expect(noteCards(page)).toHaveText([/Slow to break$/]);
  await button(page, 'Back').click();
  await expect(button(page, /^Sabha/)).toHaveAccessibleName(/Latest rating 5/);
});
