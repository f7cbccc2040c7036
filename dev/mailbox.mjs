const MESSAGES_KEPT = 2000;

/** A mailer that keeps its mail, and a feature that serves it at /dev/mail. */
export function createMailbox({onMessage} = {}) {
  let messages = [];
  const mailFor = address =>
    messages.filter(({to}) => !address || to === address.trim().toLowerCase());

  return {
    /** Newest first. */
    mailFor,
    async send(message) {
      messages = [
        {...message, sentAt: new Date()},
        ...messages.slice(0, MESSAGES_KEPT),
      ];
      onMessage?.(message);
    },
    feature: {
      publicRoutes(app) {
        app.get('/dev/mail', ({query}) => ({
          items: mailFor(query.to?.toString()),
          nextCursor: null,
        }));
      },
    },
  };
}

export const codeIn = message => message.text.match(/code is (\d{6})/)?.[1];
