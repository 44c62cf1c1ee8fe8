import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { SECOND_MS } from '../../time.js';
import type { Mailer } from './Mailer.js';

const TIMEOUT_MS = 10 * SECOND_MS;

export const smtpSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
});

/** Omits the SMTP reply text, which quotes the recipient's address and would reach the logs. */
function throwRedactedError({
  code,
  responseCode,
}: {
  code?: string;
  responseCode?: number;
}): never {
  throw new Error(`SMTP delivery failed: code=${code} responseCode=${responseCode}`);
}

export function createSmtpMailer(settings: z.infer<typeof smtpSettingsSchema>): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: settings.MAIL_FROM }).catch(throwRedactedError);
    },
  };
}
