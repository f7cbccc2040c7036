import {codeRequestSchema} from '@tablemoot/rules/accounts';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import TextLink from '../../components/TextLink';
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
      <Column>
        <Text variant="small" tone="quiet">
          Other players never see your email. By signing in you accept the
          terms.
        </Text>
        <Row gap="md">
          <TextLink
            text="Terms"
            onPress={() => navigation.navigate('InfoPage', {page: 'terms'})}
          />
          <TextLink
            text="Privacy"
            onPress={() => navigation.navigate('InfoPage', {page: 'privacy'})}
          />
        </Row>
      </Column>
    </AuthStep>
  );
}
