import {expect, fixAt, test, type Phone} from './support';
import {rowOf, startLiveRound} from './support/live.ts';
import {notificationTitles, playRound} from './support/results.ts';

const expectTold = (phone: Phone, titles: string[]) =>
  expect.poll(() => notificationTitles(phone)).toEqual(titles);

const lastTarget = async (phone: Phone) =>
  (await phone.records()).notifications.at(-1).target;

const followed = async (phone: Phone) => (await phone.records()).following;

/** A phone is told of what happens after its push token is registered. */
const signInForPush = (phone: Phone) =>
  Promise.all([phone.page.waitForResponse(/push-token/), phone.signIn()]);

test('each phone is told once, also after being offline or closed', async ({
  server,
  owner,
  phone,
  secondPhone,
}) => {
  await signInForPush(phone);
  await signInForPush(secondPhone);
  const {round, runners} = await startLiveRound(server, owner, ['Sabha']);
  const runAnother = async () => {
    const {id} = await owner.addRound([runners[0].camel]);
    await owner.api.rounds.start(id);
    await owner.api.rounds.end(id);
  };

  await test.step('both phones, and both follow the round', async () => {
    for (const each of [phone, secondPhone]) {
      await expectTold(each, ['Round started']);
      await expect
        .poll(() => followed(each))
        .toMatchObject({
          title: 'Following Round 1',
          target: {screen: 'liveRace', roundId: round.id},
        });
    }
  });

  await test.step('one in the background, the other offline', async () => {
    await phone.setForeground(false);
    await secondPhone.goOffline();
    await owner.api.rounds.end(round.id);
    await expectTold(phone, ['Round started', 'Round ended']);
    await expect.poll(() => followed(phone)).toBeNull();
    await expectTold(secondPhone, ['Round started']);
    await secondPhone.goOnline();
    await expectTold(secondPhone, ['Round started', 'Round ended']);
    await expect.poll(() => followed(secondPhone)).toBeNull();
  });

  await test.step('one restarted, the other closed, with new preferences', async () => {
    await phone.page.reload();
    await secondPhone.page.goto('about:blank');
    await owner.api.me.update({language: 'ar', notifyRoundEnd: false});
    await runAnother();
    await owner.api.me.update({notifyRoundStart: false, notifyRoundEnd: true});
    await runAnother();
    await secondPhone.open();
    for (const each of [phone, secondPhone]) {
      await expectTold(each, ['بدأ الشوط', 'انتهى الشوط']);
    }
  });
});

test('a tapped notification opens what it is about', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const heading = (name: string) => page.getByRole('heading', {name});
  await signInForPush(phone);
  const wadha = await owner.addFittedCamel('Wadha');
  await playRound(server, owner, [[wadha, {speedMs: 10}]]);
  await expectTold(phone, ['Round started', 'Round ended']);
  const [started, ended] = (await phone.records()).notifications;

  await test.step('a round that has since ended opens its results', async () => {
    await phone.tapNotification(started.target);
    await expect(heading('Wadha')).toBeVisible();
  });

  const {round} = await startLiveRound(server, owner, ['Sabha']);
  await expect.poll(() => lastTarget(phone)).toMatchObject({roundId: round.id});
  const live = await lastTarget(phone);

  await test.step('over the screen of another round', async () => {
    await phone.tapNotification(live);
    await expect(rowOf(page, 'Sabha')).toBeVisible();
    await phone.tapNotification(ended.target);
    await expect(heading('Wadha')).toBeVisible();
  });

  await test.step('from a cold start, with a way back', async () => {
    await phone.startFromNotification(live);
    await expect(rowOf(page, 'Sabha')).toBeVisible();
    await page.getByRole('button', {name: 'Back'}).click();
    await expect(page.getByRole('tab', {name: 'Races'})).toBeVisible();
    await phone.startFromNotification(ended.target);
    await expect(heading('Wadha')).toBeVisible();
  });

  await test.step('over the results of another round', async () => {
    await owner.api.rounds.end(round.id);
    await expectTold(phone, ['Round ended']);
    await phone.tapNotification(await lastTarget(phone));
    await expect(heading('Sabha')).toBeVisible();
  });

  await test.step('a low battery opens the device', async () => {
    await wadha.report([fixAt(0, server.now())], 12);
    await expectTold(phone, ['Round ended', 'Low battery']);
    await phone.tapNotification(await lastTarget(phone));
    await expect(heading(wadha.device.displayName)).toBeVisible();
  });
});
