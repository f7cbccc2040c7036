import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';
import {useOnline} from '../hooks/useOnline';
import Button from './Button';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/** What to show for a query that has no data: offline, failed or loading. */
export default function QueryFallback({query, skeleton = <Skeleton />}) {
  const isOnline = useOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon={SignalSlashIcon}
        title="No connection"
        message="This will load as soon as you're back online."
      />
    );
  }
  if (!query.error || query.isFetching) return skeleton;
  return (
    <EmptyState
      icon={ExclamationTriangleIcon}
      title={query.error.isRefusal ? 'Not available' : "That didn't load"}
      message={query.error.message}>
      <Button title="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}
