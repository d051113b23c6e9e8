export const paywall = {
  title: 'Plans',
  plan: 'Plan',
  heading: 'Analyse as many charts as you like',
  freeQuota: 'The free plan includes {{limit}} analyses a day.',
  quotaExhausted: 'You’ve used today’s {{limit}} free analyses. They come back at midnight.',
  benefits: {
    noLimit: 'No daily limit on AI analyses',
    checkedLevels: 'Levels compared with market data',
    noAccount: 'No account needed',
  },
  planNames: {
    none: 'Free',
    weekly: 'Weekly',
    lifetime: 'Lifetime',
  },
  weeklyUntil: 'Weekly, until {{date}}',
  offers: {
    weekly: {
      hint: 'Renews each week. Cancel any time.',
      buy: 'Subscribe for {{price}} a week',
    },
    lifetime: {
      hint: 'Pay once and keep it.',
      buy: 'Buy for {{price}}',
    },
  },
  purchaseFailed: 'The purchase didn’t go through. Check your payment method and try again.',
  activeTitle: 'Your analyses are unlimited',
  activeHint: 'Your plan: {{plan}}',
  offline: 'Reconnect to buy or restore a plan.',
  loadFailedTitle: 'Couldn’t load the plans',
  loadFailedHint: 'The store didn’t answer. Try again in a moment.',
  unavailableTitle: 'Plans aren’t on sale in this version',
  unavailableHint: 'Your free analyses still renew every day.',
  restore: {
    action: 'Restore purchases',
    pending: 'Restoring…',
    done: 'Purchases restored',
    empty: 'No purchases found',
    failed: 'Couldn’t reach the store. Try again.',
  },
  terms: {
    title: 'Terms',
    payment:
      'Payment is charged to your store account. The weekly plan renews until you cancel it in your store settings, at least 24 hours before it ends. Lifetime is a single payment.',
    capacity:
      'Unlimited is for personal use. The service has an hourly rate limit and a daily capacity shared by all users; if that is reached, analyses pause until midnight UTC on every plan.',
    advice: 'Analyses are educational and are not financial advice.',
  },
};
