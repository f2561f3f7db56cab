import { unescape } from 'node:querystring';
import { createTransport } from 'nodemailer';
import { isLoopback } from './config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

interface SmtpOptions {
  host: string;
  port: number;
  secure: boolean;
  requireTLS: boolean;
  ignoreTLS: boolean;
  auth?: { user: string; pass: string };
}

/** Mail that leaves the machine goes over TLS with a checked certificate, or not at all. */
export function smtpOptions(url: string): SmtpOptions {
  const { protocol, hostname, port, username, password } = new URL(url);
  const [secure, local] = [protocol === 'smtps:', isLoopback(hostname)];
  return {
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port || (secure ? 465 : 587)),
    secure,
    requireTLS: !local,
    // A relay on this machine often offers a certificate that nobody signed.
    ignoreTLS: local && !username,
    auth: username ? { user: unescape(username), pass: unescape(password) } : undefined,
  };
}

export function smtpMailer(options: SmtpOptions, from: string): Mailer {
  const transport = createTransport({
    ...options,
    pool: true,
    connectionTimeout: 10_000,
    socketTimeout: 20_000,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
    close: () => transport.close(),
  };
}

/** Keeps mail instead of sending it, for the demo and the stand-in. */
export class Mailbox implements Mailer {
  private readonly kept = new Map<string, Mail[]>();

  async send(mail: Mail): Promise<void> {
    this.kept.set(mail.to, [mail, ...this.read(mail.to).slice(0, 99)]);
  }

  /** Newest first. */
  read(to: string): Mail[] {
    return this.kept.get(to) ?? [];
  }

  close(): void {
    this.kept.clear();
  }
}
