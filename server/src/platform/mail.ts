import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, pool: true, connectionTimeout: 10_000, socketTimeout: 20_000 });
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
