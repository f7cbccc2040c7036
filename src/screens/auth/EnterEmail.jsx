import {codeRequestSchema} from '@tablemoot/rules/accounts';
import Button from '../../components/Button';
import Row from '../../components/Row';
import TextField from '../../components/TextField';
import {useServerForm} from '../../hooks/useServerForm';
import {requestCode} from '../../services/account';
import AuthStep from './AuthStep';

export default function EnterEmail({navigation}) {
  const form = useServerForm({
    schema: codeRequestSchema,
    initialValues: {email: ''},
    send: ({email}) => requestCode(email),
    onSuccess: (_, values) =>
      navigation.navigate('EnterCode', codeRequestSchema.cast(values)),
  });

  return (
    <AuthStep
      heading="What's your email?"
      lead="We'll send you a six-digit code. New here? The same code makes your account."
      footer={
        <Button
          needsServer
          title="Send code"
          busy={form.isSaving}
          onPress={form.submit}
        />
      }>
      <TextField
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <Row>
        <Button
          fill
          variant="quiet"
          title="Terms"
          onPress={() => navigation.navigate('InfoPage', {page: 'terms'})}
        />
        <Button
          fill
          variant="quiet"
          title="Privacy"
          onPress={() => navigation.navigate('InfoPage', {page: 'privacy'})}
        />
      </Row>
    </AuthStep>
  );
}
