import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import Button from '../../components/Button';
import {usePaidScreen} from '../../hooks/usePaidScreen';

/** Opens a screen that needs `perk`. Without the perk it shows a lock and offers the upgrade. */
export default function PaidButton({perk, subject, to, params, ...button}) {
  const {isAllowed, open} = usePaidScreen(perk, subject);
  return (
    <Button
      variant="secondary"
      onPress={() => open(to, params)}
      {...button}
      {...(!isAllowed && {variant: 'secondary', icon: LockClosedIcon})}
    />
  );
}
