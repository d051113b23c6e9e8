export const privacy = {
  title: 'Privacy',
  introduction:
    'PennyLoupe has no accounts, adverts, analytics or crash reports, and it sends no name or device identifier. This is what does happen to your data.',
  topics: {
    device: {
      title: 'Saved only on this phone',
      body: 'Your settings, watchlists, presets, alerts, drawings, plan, and analyses with their images. Alerts are checked on the phone. On an iPhone, your own iCloud or computer backup can include this data; on Android, cloud backup is off.',
    },
    requests: {
      title: 'Sent to our server',
      body: 'To get market data, the app sends the symbols you open, watch or set alerts on, your filters and your search text. Alert checks also send symbols in the background. The names of your lists and presets and your alert prices are never sent.',
    },
    server: {
      title: 'Kept by our server',
      body: 'For each stock, the last time anyone asked for its price, with nothing about who asked. Our market data provider sees only which stocks the server asks about. Logs hold the kind, time, duration and outcome of each request, and none of your symbols, searches or filters.',
    },
    address: {
      title: 'Your IP address',
      body: 'Like any server, ours sees it. It stays in memory for a minute, or an hour after an analysis, to limit excessive requests. Our server software never logs it, saves it or passes it on.',
    },
    images: {
      title: 'Charts you analyse',
      body: 'When you start an analysis, that one image, the ticker and your language go to our server. It removes the image’s metadata, passes the three to an AI provider, and saves neither the image nor the result. The provider’s own terms decide how long it keeps them, so crop out balances and account numbers first.',
    },
    websites: {
      title: 'News and Reddit pages',
      body: 'An article opens on its publisher’s website, which sees your IP address and has its own privacy policy. On Android, a website can keep its own data on this phone until you clear the app’s storage in the system settings.',
    },
    purchases: {
      title: 'Purchases',
      body: 'PennyLoupe never sees your payment details, and our server is not told whether you have a plan.',
    },
    deletion: {
      title: 'Deleting your data',
      body: 'Clear all data, under More, deletes everything that PennyLoupe has saved on this phone.',
    },
  },
};
