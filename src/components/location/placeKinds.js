import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import HomeIcon from 'react-native-heroicons/outline/HomeIcon';

export const PLACE_KIND_ICONS = {home: HomeIcon, venue: BuildingStorefrontIcon};

export const WHAT_A_PLACE_REVEALS = {
  home: 'Only your group and players with a seat get the address. At a public event, you choose which players. Everyone else sees an area about 1 km wide.',
  venue: 'Everyone who can see the event sees the address and the pin.',
};
