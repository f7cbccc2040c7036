/** A place in one line: in full when `exact`, and otherwise a home by its town. */
export const describeLocation = ({exact, label, address, town}) =>
  exact ? [label, address].filter(Boolean).join(', ') : `A home in ${town}`;

/** America/New_York is "New York time". */
export const formatZone = timezone =>
  `${timezone.split('/').pop().replace(/_/g, ' ')} time`;
