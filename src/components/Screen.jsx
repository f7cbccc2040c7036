import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, surfaces} from '../theme';
import BackButton from './BackButton';
import Column from './Column';
import Header from './Header';
import OfflineNotice from './OfflineNotice';
import Page from './Page';

/**
 * A pushed screen: header, body and a pinned `footer`. The body is usually a
 * ScrollBody or a QueryList. `worksOffline` leaves out the offline notice.
 */
export default function Screen({
  surface = 'light',
  headerContent,
  footer,
  worksOffline,
  children,
  ...header
}) {
  const insets = useSafeAreaInsets();
  return (
    <Page surface={surface} clearance={footer ? 0 : insets.bottom}>
      <Header left={<BackButton />} flat={surface === 'navy'} {...header}>
        {headerContent}
      </Header>
      {!worksOffline && <OfflineNotice />}
      <Column fill>{children}</Column>
      {footer && (
        <Column
          gap="sm"
          style={[
            styles.footer,
            {
              borderColor: surfaces[surface].border,
              paddingBottom: Math.max(insets.bottom, spacing.md),
            },
          ]}>
          {footer}
        </Column>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.md,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
