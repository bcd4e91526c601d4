import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BalanceCard,
  EmptyState,
  IconButton,
  ListScreen,
  Section,
  Tabs,
} from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { NotificationReadMarker } from '../../notifications/index.js';
import { useMe } from '../../profile/index.js';
import { CouponSheet } from '../components/CouponSheet.jsx';
import { CouponSuggestions } from '../components/CouponSuggestions.jsx';
import { OwedSheet } from '../components/OwedSheet.jsx';
import { RedeemSheet } from '../components/RedeemSheet.jsx';
import { Ticket } from '../components/Ticket.jsx';
import { useCoupons, useRedemptions } from '../hooks/useCoupons.js';
import { createOwedQuery } from '../services/couponQueries.js';

/** Route params: `tab` is 'forMe' or 'fromMe', and `newOffer` opens the form with its values. */
export function CouponsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { api, sync } = useAccount();
  const { user, partner, partnerName: name } = useMe();
  const { query, coupons } = useCoupons();
  const { owed, balance } = useRedemptions();
  const owedQuery = useQuery(createOwedQuery(api));
  const [selectedId, setSelectedId] = useState(null);

  const owedByTab = {
    forMe: owed.filter(({ redeemerId }) => redeemerId === user.id),
    fromMe: owed.filter(({ redeemerId }) => redeemerId !== user.id),
  };
  const { tab = 'forMe', newOffer } = route.params ?? {};
  const selectTab = (newTab) => navigation.setParams({ tab: newTab });
  const isOwnTab = tab === 'fromMe';
  const giverId = isOwnTab ? user.id : partner.id;
  const owedCaption = t(isOwnTab ? 'coupons.owedToPartner' : 'coupons.owedToSelf', { name });
  const shownCoupons = coupons.filter((coupon) => coupon.giverId === giverId);
  // Looked up at each render, so that an open sheet follows the partner's changes.
  const selectedCoupon = coupons.find(({ id }) => id === selectedId);
  const selectedRedemption = owed.find(({ id }) => id === selectedId);
  const SelectedCouponSheet = isOwnTab ? CouponSheet : RedeemSheet;
  const clearSelection = () => setSelectedId(null);
  const startNewCoupon = (offer) => navigation.setParams({ tab: 'fromMe', newOffer: offer });
  const closeNewCoupon = () => navigation.setParams({ newOffer: undefined });

  function getTabLabel(tabName) {
    const label = t(`coupons.${tabName}`);
    const owedCount = owedByTab[tabName].length;
    return owedCount > 0 ? t('coupons.tabWithOwed', { tab: label, owedCount }) : label;
  }

  function getCaption({ price }) {
    if (isOwnTab) return t('coupons.tapToEdit');
    return price <= balance
      ? t('coupons.tapToRedeem')
      : t('coupons.missing', { count: price - balance });
  }

  const renderCoupon = (coupon) => (
    <Ticket
      offer={coupon}
      caption={getCaption(coupon)}
      tone={isOwnTab || coupon.price <= balance ? 'accent' : 'neutral'}
      onPress={() => setSelectedId(coupon.id)}
    />
  );

  return (
    <>
      <ListScreen
        title={t('navigation.Coupons')}
        actions={
          <IconButton
            icon={Plus}
            label={t('couponForm.newTitle')}
            onPress={() => startNewCoupon({})}
          />
        }
        toolbar={
          <Tabs
            labels={{ forMe: getTabLabel('forMe'), fromMe: getTabLabel('fromMe') }}
            value={tab}
            onChange={selectTab}
          />
        }
        query={query}
        relatedError={owedQuery.error}
        items={shownCoupons}
        renderItem={renderCoupon}
        onRefresh={sync}
        empty={
          <EmptyState
            icon={TicketIcon}
            title={t('coupons.empty')}
            body={t(isOwnTab ? 'coupons.emptyOwnBody' : 'coupons.emptyPartnerBody', { name })}
            actionLabel={t('coupons.addEntry')}
            onAction={() => startNewCoupon({})}
          />
        }
        ListFooterComponent={
          isOwnTab && query.data ? (
            <CouponSuggestions ownCoupons={shownCoupons} onSelect={startNewCoupon} />
          ) : null
        }
      >
        {!isOwnTab && <BalanceCard balance={balance} caption={t('coupons.balanceCaption')} />}
        {owedByTab[tab].length > 0 && (
          <>
            <Section title={t('coupons.owed')}>
              {owedByTab[tab].map((redemption) => (
                <Ticket
                  key={redemption.id}
                  offer={redemption}
                  tone="violet"
                  caption={owedCaption}
                  onPress={() => setSelectedId(redemption.id)}
                />
              ))}
            </Section>
            <Section title={t('coupons.onOffer')} />
          </>
        )}
      </ListScreen>
      <NotificationReadMarker isShown={({ kind }) => kind.startsWith('coupon_')} />
      {newOffer && <CouponSheet offer={newOffer} onClose={closeNewCoupon} />}
      {selectedCoupon && <SelectedCouponSheet offer={selectedCoupon} onClose={clearSelection} />}
      {selectedRedemption && (
        <OwedSheet title={owedCaption} offer={selectedRedemption} onClose={clearSelection} />
      )}
    </>
  );
}
