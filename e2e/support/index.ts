import type {Language} from '@midmar/core';
import {test as base, expect, type Page} from '@playwright/test';
import {type Owner, signUpOwner} from './owner.ts';
import {createPhone, type Phone} from './phone.ts';
import {type Server, startServer} from './server.ts';

export {resetCodeIn} from '@midmar/server/testing/mail';
export {expectAccessible, snap} from './looks.ts';
export {fixAt} from './owner.ts';
export {expect, type Phone, type Server};

interface Fixtures {
  /** Of both the phone and the account. */
  language: Language;
  server: Server;
  owner: Owner;
  phoneOn: (page: Page) => Promise<Phone>;
  /** On Playwright's own `page`. */
  phone: Phone;
  secondPhone: Phone;
}

interface WorkerFixtures {
  /** Added to the server's environment. */
  serverSettings: NodeJS.ProcessEnv;
  workerServer: Server;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  language: ['en', {option: true}],
  locale: ({language}, use) => use(language === 'ar' ? 'ar-AE' : 'en-GB'),

  serverSettings: [{}, {option: true, scope: 'worker'}],
  workerServer: [
    async ({serverSettings}, use) => {
      const server = await startServer(serverSettings);
      await use(server);
      await server.close();
    },
    {scope: 'worker'},
  ],
  server: async ({workerServer}, use) => {
    await workerServer.beginTest();
    await use(workerServer);
    await workerServer.endTest();
  },

  owner: async ({server, language}, use) => {
    const owner = await signUpOwner(server, language);
    await use(owner);
    await owner.stopDevices();
  },

  phoneOn: async ({server, owner, language}, use) => {
    const phones: Phone[] = [];
    await use(async page => {
      const phone = await createPhone(page, server, owner, language);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.close()));
    expect(
      phones.flatMap(phone => phone.errors),
      'errors in the app',
    ).toEqual([]);
  },
  phone: async ({page, phoneOn}, use) => use(await phoneOn(page)),
  secondPhone: async ({browser, phoneOn}, use) => {
    const context = await browser.newContext();
    await use(await phoneOn(await context.newPage()));
    await context.close();
  },
});
