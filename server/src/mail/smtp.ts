import {createTransport, type Transporter} from 'nodemailer';
import type {Settings} from '../platform/settings.ts';

const ANSWER_WITHIN_MS = 20_000;

/** Null if no SMTP server is set. */
export const smtpOf = ({SMTP_URL, MAIL_FROM}: Settings): Transporter | null =>
  SMTP_URL && MAIL_FROM
    ? createTransport(
        {
          url: SMTP_URL,
          connectionTimeout: ANSWER_WITHIN_MS,
          greetingTimeout: ANSWER_WITHIN_MS,
          socketTimeout: ANSWER_WITHIN_MS,
        },
        {from: {name: 'Midmar', address: MAIL_FROM}},
      )
    : null;
