export const placeLabel = ({name, region, countryCode}) =>
  `${name}, ${region && region !== name ? region : countryCode}`;
