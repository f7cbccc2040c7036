import {useOnline} from '../hooks/useOnline';
import Banner from './Banner';
import Button from './Button';
import Skeleton from './Skeleton';
import Text from './Text';

/** QueryFallback at the size of one card, for a screen where several load apart. */
export default function CardFallback({query}) {
  const isOnline = useOnline();
  if (!isOnline) {
    return (
      <Text variant="small" tone="quiet">
        This will load as soon as you're back online.
      </Text>
    );
  }
  if (!query.error || query.isFetching) return <Skeleton count={1} />;
  return (
    <>
      <Banner tone="error" text={query.error.message} />
      <Button variant="secondary" title="Try again" onPress={query.refetch} />
    </>
  );
}
