import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {RESET_CODE_DIGITS} from '../../src/auth/limits.ts';

export interface ReceivedMail {
  /** Everyone it was delivered to, whatever its headers say. */
  to: string[];
  replyTo?: string;
  subject: string;
  text: string;
  html?: string;
}

interface MailServerOptions {
  /** Absent: any free port. */
  port?: number;
  onMail?: (mail: ReceivedMail) => void;
  /** The addresses that have no mailbox. */
  refuses?: (address: string) => boolean;
}

/** A real SMTP server on loopback. `environment` holds the settings that send a server's mail to it. */
export const startMailServer = async ({
  port: wantedPort = 0,
  onMail,
  refuses,
}: MailServerOptions = {}) => {
  const unread: ReceivedMail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({address}, _session, done) =>
      done(refuses?.(address) ? new Error('No such mailbox') : null),
    onData: (stream, {envelope}, done) => {
      simpleParser(stream).then(({replyTo, subject = '', text = '', html}) => {
        const mail = {
          to: envelope.rcptTo.map(({address}) => address),
          replyTo: replyTo?.text,
          subject,
          text,
          html: html || undefined,
        };
        unread.push(mail);
        onMail?.(mail);
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  await new Promise<void>((resolve, reject) =>
    smtp.on('error', reject).listen(wantedPort, '127.0.0.1', resolve),
  );
  const {port} = smtp.server.address() as AddressInfo;

  /** Takes the oldest unread mail to the address, waiting for one if need be. */
  const nextMailTo = async (address: string): Promise<ReceivedMail> => {
    const mail = unread.find(({to}) => to.includes(address));
    if (!mail) {
      await once(arrivals, 'mail');
      return nextMailTo(address);
    }
    unread.splice(unread.indexOf(mail), 1);
    return mail;
  };

  return {
    port,
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'midmar@example.com',
      SUPPORT_EMAIL: 'support@example.com',
    },
    unread,
    nextMailTo,
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
};

export const resetCodeIn = ({text}: ReceivedMail): string => {
  const code = new RegExp(`\\d{${RESET_CODE_DIGITS}}`).exec(text)?.[0];
  if (!code) {
    throw new Error(`No reset code in: ${text}`);
  }
  return code;
};
