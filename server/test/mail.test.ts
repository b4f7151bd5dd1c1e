import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {afterAll, describe, expect, it, onTestFinished, vi} from 'vitest';
import {ACCOUNT_LIMITS} from '../src/auth/limits.ts';
import {createServer, readSettings} from '../src/index.ts';
import {QueuedMailEntity} from '../src/mail/queued-mail.entity.ts';
import {Sweeper} from '../src/platform/sweeper.ts';
import {
  outcomeOf,
  resetCodeIn,
  startMailServer,
  startTestServer,
  tablesHolding,
} from './support/index.ts';

const DAY_MS = 86_400_000;

const noMailbox = new Set();
const refuses = address => noMailbox.has(address);
let mail = await startMailServer({refuses});
const {SUPPORT_EMAIL} = mail.environment;
const server = await startTestServer(mail.environment);
afterAll(async () => {
  await server.close();
  await mail.close();
});

const queueBecomes = (expected, {database} = server) =>
  vi.waitFor(async () => {
    expect(await database.manager.find(QueuedMailEntity)).toMatchObject(
      expected,
    );
  }, 30_000);

describe('a support message', () => {
  it('is stored, and mailed to the maker with the app version', async () => {
    const {api, email, user} = await server.signUp();
    const text = 'جهاز التتبع لا يعمل';
    expect(
      await api.support.create({text, appVersion: '1.2.0 (34)'}),
    ).toMatchObject({userId: user.id, text});
    const received = await mail.nextMailTo(SUPPORT_EMAIL);
    expect(received.replyTo).toBe(email);
    expect(received.text).toContain(text);
    expect(received.text).toContain('App version: 1.2.0 (34)');
    expect(await tablesHolding(server.database, text)).toEqual([
      'support_messages',
    ]);
  });

  it('stays text in the mail', async () => {
    const {api, email} = await server.signUp();
    const header = 'x\r\nBcc: other@example.com';
    const text = `=1+1 <b>x</b> '; --\n.\nRCPT TO:<other@example.com>`;
    await api.me.update({displayName: header});
    await api.support.create({text, appVersion: header});
    expect(await mail.nextMailTo(SUPPORT_EMAIL)).toEqual({
      to: [SUPPORT_EMAIL],
      replyTo: email,
      subject: `Midmar support: ${email}`,
      text: expect.stringContaining(text),
      html: undefined,
    });
  });

  it('is mailed once however often it is resent', async () => {
    const {api} = await server.signUp();
    const body = {id: randomUUID(), text: 'Once'};
    const first = await api.support.create(body);
    await mail.nextMailTo(SUPPORT_EMAIL);
    expect(await api.support.create(body)).toEqual(first);
    const stranger = await server.signUp();
    expect(await outcomeOf(stranger.api.support.create(body))).toBe(
      'not_found',
    );
    await queueBecomes([]);
    expect(mail.unread).toEqual([]);
  });

  it('is refused past the hourly limit', async () => {
    const {api} = await server.signUp();
    const {tries} = ACCOUNT_LIMITS.supportMessagesByAccount;
    const send = () => outcomeOf(api.support.create({text: 'Hello'}));
    await Promise.all(range(tries).map(send));
    expect(await send()).toBe('too_many_requests');
    await queueBecomes([]);
    expect(mail.unread.splice(0)).toHaveLength(tries);
  });
});

describe('the outbox', () => {
  it('backs off through an SMTP outage of days, and loses nothing', async () => {
    const {api, email} = await server.signUp();
    const bothWait = (failures, waitMs) => {
      const waiting = {failures, dueAt: new Date(server.clock.now() + waitMs)};
      return queueBecomes([waiting, waiting]);
    };
    await mail.close();
    await api.support.create({text: 'During the outage'});
    await api.auth.forgot({email});
    await bothWait(1, 5000);
    server.clock.advance(10 * DAY_MS);
    await bothWait(2, 10_000);

    mail = await startMailServer({refuses, port: mail.port});
    server.clock.advance(10_000);
    expect((await mail.nextMailTo(SUPPORT_EMAIL)).text).toContain('During');
    const code = resetCodeIn(await mail.nextMailTo(email));
    expect(
      await outcomeOf(api.auth.reset({email, code, password: 'afterwards'})),
    ).toBe('ok');
  });

  it('sends past a refused address, and gives up on it after days', async () => {
    const {api, email} = await server.signUp();
    noMailbox.add(email);
    await api.auth.forgot({email});
    server.clock.advance(1);
    await api.support.create({text: 'Behind it'});
    expect((await mail.nextMailTo(SUPPORT_EMAIL)).text).toContain('Behind it');
    await queueBecomes([{kind: 'passwordReset', failures: 1}]);
    server.clock.advance(3 * DAY_MS);
    await queueBecomes([]);
  });

  it('says that SMTP is not set, and keeps the mail for processes that have it and are not stopping', async () => {
    const bare = await startTestServer();
    onTestFinished(bare.close);
    expect(bare.logs.join()).toContain('SMTP_URL is not set');
    const {api} = await bare.signUp();
    const texts = range(8).map(n => `Kept ${n}`);
    await Promise.all(texts.map(text => api.support.create({text})));
    await bare.sweep();

    const settings = readSettings({
      ...mail.environment,
      DATABASE_URL: bare.databaseUrl,
      PORT: '0',
      LOG_LEVEL: 'silent',
    });
    const leaving = await createServer(settings, {clock: bare.clock});
    await leaving.close();
    expect(mail.unread.length).toBeLessThan(texts.length);

    await Promise.all(
      range(2).map(async () => {
        const app = await createServer(settings, {clock: bare.clock});
        await app.get(Sweeper).sweepNow();
        await app.close();
      }),
    );
    await queueBecomes([], bare);
    expect(mail.unread.map(({text}) => /Kept \d/.exec(text)[0]).sort()).toEqual(
      texts,
    );
  });
});
