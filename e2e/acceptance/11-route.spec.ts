import {expect, expectAccessible, fixAt, snap, test} from '../support';

test.describe('11. Route', () => {
  const {lat, lng} = fixAt(0, 0);

  test.beforeEach(async ({server, owner}) => {
    const sabha = await owner.addFittedCamel('Sabha');
    const wadha = await owner.addFittedCamel('Wadha');
    await sabha.report([fixAt(1200, server.now())]);
    await wadha.report([fixAt(2000, server.now())]);
  });

  const askForRoute = async page => {
    await page.getByRole('button', {name: 'Sabha', exact: true}).click();
    const card = page.getByRole('dialog', {name: 'Sabha'});
    await expect(card.getByText(/seen \d+\ss ago/)).toBeVisible();
    await card.getByRole('button', {name: 'Route'}).click();
    return card;
  };

  test('with location granted, it draws a path with distance and ETA', async ({
    phone,
    page,
  }) => {
    await phone.set({position: {lat, lng}});
    await phone.signIn();
    await phone.openTab('Map');
    await expect(page.getByText('Nearest: Sabha, 1.2 km')).toBeVisible();
    await expect(page.getByTestId('map-you')).toBeVisible();
    await snap(page, 'map');
    await expectAccessible(page);

    const card = await askForRoute(page);

    await expect(page.getByTestId('map-dashed-line')).toBeAttached();
    await expect(card.getByText('1.2 km · 2 min')).toBeVisible();
    await expect(card.getByText('straight line, approximate')).toBeVisible();
    await card.getByRole('radio', {name: 'Walk'}).click();
    await expect(card.getByText('1.2 km · 14 min')).toBeVisible();
    await snap(page, 'map-route');
    await expectAccessible(page);
  });

  test('with location denied, it explains that access is needed', async ({
    phone,
    page,
  }) => {
    await phone.set({promptAnswer: 'blocked', position: {lat, lng}});
    await phone.signIn();
    await phone.openTab('Map');

    const card = await askForRoute(page);

    await expect(card.getByText('Location access is needed')).toBeVisible();
    await expect(page.getByTestId('map-you')).toHaveCount(0);
    await expect(page.getByTestId('map-dashed-line')).toHaveCount(0);
    await snap(page, 'map-denied');

    await card.getByRole('button', {name: 'Open phone settings'}).click();
    await expect.poll(phone.records).toMatchObject({settingsOpened: 1});
    await phone.set({location: 'granted'});
    await expect(card.getByText('1.2 km · 2 min')).toBeVisible();
  });
});
