import type {Credentials, Language, PushTarget} from '@midmar/core';
import {expect, type Page} from '@playwright/test';
import type {} from '../../dev/preview/standIns/remote.ts';
import type {PhoneSettings} from '../../dev/preview/standIns/settings.ts';
import {connect} from './network.ts';
import type {Server} from './server.ts';

const SIGN_IN = {
  en: {email: 'E-mail', password: 'Password', button: 'Sign in'},
  ar: {
    email: 'البريد الإلكتروني',
    password: 'كلمة المرور',
    button: 'تسجيل الدخول',
  },
};

/** The browser logs each refusal and lost connection, and Modalize asks for Android's back button. */
const NOT_OUR_ERROR =
  /^(Failed to load resource(?!.*status of 500)|WebSocket connection to|BackHandler is not supported)/;

export const createPhone = async (
  page: Page,
  server: Server,
  owner: Credentials,
  language: Language,
) => {
  const network = await connect(page.context(), server.url, server.headers);
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack || error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !NOT_OUR_ERROR.test(message.text())) {
      errors.push(message.text());
    }
  });

  /** Starts the app, unless it is running. */
  const open = async () => {
    if (!page.url().startsWith(network.url)) {
      await page.goto(network.url);
    }
    await page.waitForFunction(() => window.phone);
  };

  return {
    ...network,
    page,
    /** The test fails if any is left at its end. */
    errors,
    open,
    signIn: async ({email, password}: Credentials = owner) => {
      const labels = SIGN_IN[language];
      await open();
      await page.getByLabel(labels.email, {exact: true}).fill(email);
      await page.getByLabel(labels.password, {exact: true}).fill(password);
      await page
        .getByRole('button', {name: labels.button, exact: true})
        .click();
      await expect(page.getByRole('tab').first()).toBeVisible();
    },
    openTab: (name: string) => page.getByRole('tab', {name}).click(),
    set: async (change: Partial<PhoneSettings>) => {
      await open();
      await page.evaluate(settings => window.phone.set(settings), change);
    },
    records: async () => {
      await open();
      return page.evaluate(() => window.phone.records);
    },
    setForeground: (foreground: boolean) =>
      page.evaluate(value => window.phone.setForeground(value), foreground),
    /** As from the notification shade, so also once the banner has gone. */
    tapNotification: (target: PushTarget) =>
      page.evaluate(value => window.phone.tap(value), target),
    startFromNotification: async (target: PushTarget) => {
      await page.evaluate(value => window.phone.holdTap(value), target);
      await page.reload();
    },
  };
};

export type Phone = Awaited<ReturnType<typeof createPhone>>;
