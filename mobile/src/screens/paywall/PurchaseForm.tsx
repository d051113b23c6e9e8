import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsOnline } from '../../api/useIsOnline';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { RowLabel } from '../../components/RowLabel';
import { getSelectionClasses } from '../../components/selectionClasses';
import type { PaidPlan } from '../../domain/entitlement';
import { PurchaseCancelledError, type PlanOffer } from '../../services/billing';
import { playSuccessHaptic } from '../../services/haptics';
import { useServices } from '../../services/ServicesContext';
import { entitlementStore } from '../../stores/entitlementStore';

interface OfferOptionProps {
  offer: PlanOffer;
  isSelected: boolean;
  onPress: () => void;
}

function OfferOption({
  offer: { plan, priceLabel },
  isSelected,
  onPress,
}: OfferOptionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card border px-4 py-1 active:opacity-70 ${getSelectionClasses(isSelected)}`}
    >
      <RowLabel
        label={t(`paywall.planNames.${plan}`)}
        description={t(`paywall.offers.${plan}.hint`)}
        color={isSelected ? 'highlight' : 'textPrimary'}
      />
      <AppText variant="monoLarge">{priceLabel}</AppText>
    </Pressable>
  );
}

export function PurchaseForm({
  offers,
  initialOffer,
}: {
  offers: PlanOffer[];
  initialOffer: PlanOffer;
}): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [selectedOffer, setSelectedOffer] = useState(initialOffer);
  const purchase = useMutation({
    mutationFn: (plan: PaidPlan) => billing.buy(plan),
    // The default mode would hold a purchase while offline and start it on reconnection.
    networkMode: 'always',
    onSuccess: (entitlement) => {
      entitlementStore.update(entitlement);
      playSuccessHaptic();
    },
  });
  const hasFailed = purchase.isError && !(purchase.error instanceof PurchaseCancelledError);

  return (
    <View className="gap-4 pt-2">
      <View role="radiogroup" aria-label={t('paywall.title')} className="gap-2">
        {offers.map((offer) => (
          <OfferOption
            key={offer.plan}
            offer={offer}
            isSelected={offer.plan === selectedOffer.plan}
            onPress={() => setSelectedOffer(offer)}
          />
        ))}
      </View>
      <FieldError message={hasFailed ? t('paywall.purchaseFailed') : undefined} />
      <Button
        label={t(`paywall.offers.${selectedOffer.plan}.buy`, { price: selectedOffer.priceLabel })}
        isDisabled={!isOnline}
        isBusy={purchase.isPending}
        onPress={() => purchase.mutate(selectedOffer.plan)}
      />
    </View>
  );
}
