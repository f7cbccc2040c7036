import {importSchema} from '@tablemoot/rules/collection';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import PoweredByBgg from '../../components/PoweredByBgg';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import {useAccount} from '../../hooks/useAccount';
import {useServerForm} from '../../hooks/useServerForm';
import {currentImportQuery, startImport} from '../../services/collection';

const {queryKey} = currentImportQuery;

const STATUSES = {
  running: {icon: ClockIcon, tone: 'neutral', button: 'Importing'},
  done: {icon: CheckIcon, tone: 'success', button: 'See my collection'},
  failed: {icon: ExclamationTriangleIcon, tone: 'error', button: 'Try again'},
};

// A result stays until it has been seen here, even if it came after leaving.
function forgetResult(queryClient) {
  if (queryClient.getQueryData(queryKey)?.status !== 'running')
    queryClient.setQueryData(queryKey, null);
}

export default function ImportCollection({navigation}) {
  const queryClient = useQueryClient();
  const {bggUsername} = useAccount();
  const current = useQuery(currentImportQuery).data;
  const form = useServerForm({
    schema: importSchema,
    initialValues: {username: current?.username ?? bggUsername ?? ''},
    send: startImport,
    onSuccess(started) {
      Keyboard.dismiss();
      queryClient.setQueryData(queryKey, started);
    },
  });
  useEffect(() => () => forgetResult(queryClient), [queryClient]);

  const {button = 'Import games', ...look} = STATUSES[current?.status] ?? {};
  const isRunning = current?.status === 'running';
  const username = form.field('username');

  return (
    <Screen
      surface="navy"
      title="Import"
      footer={
        <Button
          needsServer={current?.status !== 'done'}
          title={button}
          busy={form.isSaving || isRunning}
          onPress={current?.status === 'done' ? navigation.goBack : form.submit}
        />
      }>
      <ScrollBody>
        <TextField
          {...username}
          label="BoardGameGeek username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          readOnly={isRunning}
          onChange={typed => {
            forgetResult(queryClient);
            username.onChange(typed);
          }}
          onSubmitEditing={form.submit}
        />
        {current && <Banner {...look} text={current.message} />}
        <Text variant="small" tone="quiet">
          {isRunning
            ? 'This can take a minute. It carries on if you leave this screen.'
            : 'Adds the games marked "Own" on that account, without expansions. Games that you already have are skipped, and none is removed.'}
        </Text>
        <PoweredByBgg />
      </ScrollBody>
    </Screen>
  );
}
