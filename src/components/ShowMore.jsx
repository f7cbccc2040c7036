import Button from './Button';

/** Fetches a paged query's next page, for a list that is not a screen's whole body. */
export default function ShowMore({query, title}) {
  return query.hasNextPage ? (
    <Button
      needsServer
      variant="quiet"
      title={title}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  ) : null;
}
