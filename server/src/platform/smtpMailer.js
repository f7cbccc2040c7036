import nodemailer from 'nodemailer';

/** A mailer is `{send({to, subject, text, attachments?})}`. */
export function createSmtpMailer({smtpUrl, mailFrom}) {
  // A sign-in waits on its mail, and the app gives up after 15 seconds.
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: 5000,
      greetingTimeout: 5000,
      socketTimeout: 10_000,
    },
    {from: mailFrom},
  );
  return {send: message => transport.sendMail(message)};
}
