import { ApiError, LINK_LIFE_MIN } from '@orienteering/core';
import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import { OUTBOUND_TIMEOUT_MS } from '../http/outbound.ts';
import type { Settings } from '../settings.ts';

export async function mailLink(
  { SMTP_URL, MAIL_FROM }: NonNullable<Settings['magicLinks']>,
  { email, link }: { email: string; link: string },
  log: FastifyBaseLogger,
): Promise<void> {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: OUTBOUND_TIMEOUT_MS,
    greetingTimeout: OUTBOUND_TIMEOUT_MS,
    socketTimeout: OUTBOUND_TIMEOUT_MS,
  });
  try {
    await transport.sendMail({
      from: MAIL_FROM,
      to: { name: '', address: email },
      subject: 'Sign in to GPS Orienteering',
      text: [
        'Open this link to sign in to GPS Orienteering:',
        link,
        `It works once, for ${LINK_LIFE_MIN} minutes. If you did not ask for it, ignore this message.`,
      ].join('\n\n'),
    });
  } catch (error) {
    // The mail server's own words would put the address in the log.
    const { code, command, responseCode } = error as Record<string, unknown>;
    log.warn({ code, command, responseCode }, 'A sign-in link was not sent');
    // Whether a mailbox exists is not for the caller to learn.
    if (command === 'RCPT TO') return;
    throw new ApiError('upstream', 'The link could not be sent. Try again later.');
  }
}
