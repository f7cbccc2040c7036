import {useEffect, useState} from 'react';
import {TEST_LOGINS} from '../seed/people.mjs';

function useMail() {
  const [mail, setMail] = useState([]);
  useEffect(() => {
    const poll = setInterval(async () => {
      const response = await fetch('/dev/mail').catch(() => null);
      if (response?.ok) setMail((await response.json()).items.slice(0, 20));
    }, 1000);
    return () => clearInterval(poll);
  }, []);
  return mail;
}

/** A wide window gets the app in a phone-sized frame, with the mailbox beside it. */
export default function Desk() {
  const mail = useMail();
  return (
    <main className="desk">
      <iframe title="Tablemoot" src={window.location.href} />
      <aside>
        <h2>Test logins</h2>
        <article>{TEST_LOGINS.map(login => login.email).join('\n')}</article>
        <h2>Mailbox</h2>
        {mail.length === 0 && (
          <p>
            Sign-in codes arrive here. Any other address makes a new account.
          </p>
        )}
        {mail.map(({to, subject, text, sentAt}) => (
          <article key={to + sentAt + subject}>
            <strong>{subject}</strong>
            {`\nTo ${to}\n\n${text}`}
          </article>
        ))}
      </aside>
    </main>
  );
}
