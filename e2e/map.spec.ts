import {expect, fixAt, snap, test} from './support';

test.use({language: 'ar', viewport: {width: 320, height: 640}});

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
  await expect(page.getByText('لا توجد هجن على الخريطة')).toBeVisible();
  expect((await phone.records()).prompts).toEqual([]);
  await snap(page, 'map-empty-ar');

  const sabha = await owner.addFittedCamel('صبحة');
  const dhabi = await owner.addFittedCamel('الظبي');
  await expect(page.getByText('لم يصل الموقع بعد')).toHaveCount(2);

  await sabha.report([fixAt(800, server.now())]);
  await sabha.report([fixAt(300, server.now() - 60_000)]);
  await expect(page.getByText('الأقرب: صبحة، 800 م')).toBeVisible();
  await page.getByRole('button', {name: 'عرض القمر الصناعي'}).click();
  await expect(page.getByTestId('map')).toHaveAttribute(
    'data-look',
    'satellite',
  );
  await snap(page, 'map-ar');

  const markers = page.getByTestId('map-camel');
  const rows = page.getByRole('button', {name: 'آخر موقع'});
  const wadha = await owner.addFittedCamel('وضحى');
  await dhabi.report([fixAt(803, server.now())]);
  await wadha.report([fixAt(1600, server.now())]);
  await expect(markers).toHaveText(['2', 'و']);
  await page.getByRole('button', {name: 'مطيتان'}).click();
  await expect(rows).toHaveText([/الظبي/, /صبحة/]);

  await phone.set({mapTiles: false});
  await page.getByRole('button', {name: /صبحة.*آخر موقع/}).click();
  await page.getByRole('button', {name: 'المسار'}).click();
  await expect(page.getByText('800 م · 1 د')).toBeVisible();
  const roomUnderYouDp = async () => {
    const you = await page.getByTestId('map-you').boundingBox();
    const card = await page.getByRole('dialog').boundingBox();
    return card.y - you.y - you.height;
  };
  await expect.poll(roomUnderYouDp).toBeGreaterThan(0);
  await snap(page, 'map-route-ar');

  await phone.set({position: null});
  await expect(page.getByText('تعذّر على الهاتف تحديد موقعه')).toBeVisible();
});
