import {CODE_LENGTH, CODE_LIFETIME_MINUTES} from '@tablemoot/rules/accounts';
import {useState} from 'react';
import Button from '../../components/Button';
import {showToast} from '../../components/Toast';
import {useSession} from '../../context/SessionContext';
import {useClock} from '../../hooks/useClock';
import {useServerAction} from '../../hooks/useServerAction';
import {redeemCode, requestCode} from '../../services/account';
import AuthStep from './AuthStep';
import CodeInput from './CodeInput';

const RESEND_AFTER_SECONDS = 30;

export default function EnterCode({route}) {
  const {email} = route.params;
  const {signIn} = useSession();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [sentAt, setSentAt] = useState(Date.now);
  // Read from the clock, since timers stop while the mail app is in front.
  const wait = useClock(now =>
    Math.max(0, RESEND_AFTER_SECONDS - Math.round((now - sentAt) / 1000)),
  );

  const redeem = useServerAction(
    async digits => signIn(await redeemCode({email, code: digits})),
    {
      onError(failure) {
        if (!failure.isRefusal) return false;
        setCode('');
        setError(failure.message);
        return true;
      },
    },
  );
  const resend = useServerAction(() => requestCode(email), {
    onSuccess() {
      setSentAt(Date.now());
      showToast('A new code is on its way.');
    },
  });

  function onChange(digits) {
    setCode(digits);
    setError(null);
    if (digits.length === CODE_LENGTH && digits !== code) redeem.run(digits);
  }

  return (
    <AuthStep
      heading="Check your email"
      lead={`We sent a code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      footer={
        <Button
          needsServer
          title="Continue"
          disabled={code.length < CODE_LENGTH}
          busy={redeem.isPending}
          onPress={() => redeem.run(code)}
        />
      }>
      <CodeInput value={code} onChange={onChange} error={error} />
      <Button
        needsServer
        variant="quiet"
        title={wait > 0 ? `Send a new code in ${wait} s` : 'Send a new code'}
        disabled={wait > 0}
        busy={resend.isPending}
        onPress={resend.run}
      />
    </AuthStep>
  );
}
