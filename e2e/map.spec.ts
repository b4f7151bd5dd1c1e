import {expect, fixAt, snap, test} from './support';

test.use({language: 'ar'});

test('the map keeps up with its camels, with or without tiles', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const {lat, lng} = fixAt(0, 0);
  await phone.set({position: {lat, lng}});
  await phone.signIn();
  await phone.openTab('الخريطة');
  await expect(page.getByText('لا هجن على الخريطة')).toBeVisible();
  expect((await phone.records()).prompts).toEqual([]);
  await snap(page, 'map-empty-ar');

  const sabha = await owner.addFittedCamel('صبحة');
  await owner.addFittedCamel('الظبي');
  await expect(page.getByText('لا موقع بعد')).toHaveCount(2);

  await sabha.report([fixAt(800, server.now())]);
  await sabha.report([fixAt(300, server.now() - 60_000)]);
  await expect(page.getByText('الأقرب: صبحة، 800 م')).toBeVisible();
  await page.getByRole('button', {name: 'عرض القمر الصناعي'}).click();
  await expect(page.getByTestId('map')).toHaveAttribute(
    'data-look',
    'satellite',
  );
  await snap(page, 'map-ar');

  await phone.set({mapTiles: false});
  await page.getByRole('button', {name: /صبحة.*آخر موقع/}).click();
  await page.getByRole('button', {name: 'المسار'}).click();
  await expect(page.getByText('800 م · 1 د')).toBeVisible();
  await snap(page, 'map-route-ar');

  await phone.set({position: null});
  await expect(page.getByText('تعذّر على الهاتف تحديد موقعه')).toBeVisible();
});
