import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import HomeIcon from 'react-native-heroicons/outline/HomeIcon';

export const PLACE_KIND_ICONS = {home: HomeIcon, venue: BuildingStorefrontIcon};

export const WHAT_A_PLACE_REVEALS = {
  home: 'The address goes only to your group and to players with a seat; at a public event, only once you share it. Others see the area, to about 1 km.',
  venue: 'Everyone who can see the event sees the address and the pin.',
};
