import { describeEntitlement, findPlan, joinDetails, type Store } from '@baby-tracker/domain';
import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { useEntitlement } from './use-entitlement';
import { useClockValue } from '../../services/use-clock';
import { useOverlays } from '../../ui/feedback/overlays';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/layout/list';
import { useAccount } from '../account/use-account';
import { useFormatter } from '../forms/use-formatter';

const MANAGEMENT_PAGES: Record<Store, { storeName: string; url: string }> = {
  app_store: { storeName: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' },
  google_play: {
    storeName: 'Google Play',
    url: 'https://play.google.com/store/account/subscriptions',
  },
};

/** Opens the store that bills the subscription, which may not be this phone's. */
export function ManageSubscriptionRow(): ReactNode {
  const { entitlement } = useEntitlement();
  const { showToast } = useOverlays();
  const phoneStore = Platform.OS === 'android' ? 'google_play' : 'app_store';
  const { storeName, url } = MANAGEMENT_PAGES[entitlement.store ?? phoneStore];

  async function openManagementPage(): Promise<void> {
    try {
      await Linking.openURL(url);
    } catch {
      showToast({ message: `Open ${storeName} and go to Subscriptions.`, isError: true });
    }
  }

  return (
    <ListRow
      role="link"
      icon={CreditCard}
      tone="pump"
      title="Manage subscription"
      detail={`Change or cancel in ${storeName}`}
      trailing={<Icon glyph={ExternalLink} size={18} color="textMuted" />}
      onPress={openManagementPage}
    />
  );
}

/** The subscription's status and, for anyone who has ever subscribed, the link that manages it. */
export function SubscriptionRow(): ReactNode {
  const { store } = useAccount();
  const { entitlement, checkStatus } = useEntitlement();
  const formatter = useFormatter();
  const status = useClockValue(() =>
    describeEntitlement(entitlement, store.getServerTime(), formatter),
  );
  const planTitle = entitlement.productId && findPlan(entitlement.productId)?.title;
  return (
    <>
      <ListRow
        icon={Video}
        tone="pump"
        title="Helpline subscription"
        detail={checkStatus === 'checking' ? 'Checking…' : joinDetails([planTitle, status])}
        onPress={() => router.dismissTo('/helpline')}
      />
      {entitlement.store !== null && <ManageSubscriptionRow />}
    </>
  );
}

export function LegalRows(): ReactNode {
  return (
    <>
      <ListRow icon={FileText} title="Terms" onPress={() => router.navigate('/terms')} />
      <ListRow icon={Lock} title="Privacy" onPress={() => router.navigate('/privacy')} />
    </>
  );
}
