import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';

import { pressButton, pressControl } from '../../../test/interactions';
import { buildNewsItem, buildNewsPage, launchNews } from '../../../test/launchNews';

const ARTICLE_URL = 'https://www.wire.example/results';
const LINKED_PAGE = { url: 'https://filings.example/10-q', title: 'Filing', canGoBack: true };

const getWebView = () => screen.getByTestId('webView');

async function openArticle(url = ARTICLE_URL) {
  const app = await launchNews(buildNewsPage([buildNewsItem({ url })]));
  await pressControl('link', /^Veridaq reports results/);
  return app;
}

describe('In-app browser', () => {
  it('loads the link without persistent cookies', async () => {
    await openArticle();

    expect(getWebView().props).toMatchObject({ source: { uri: ARTICLE_URL }, incognito: true });
  });

  it('refuses an item whose link is not http or https', async () => {
    await openArticle('javascript:void(0)');

    expect(screen.getByText(/not a web address/)).toBeVisible();
    expect(screen.queryByTestId('webView')).toBeNull();
  });

  it.each([
    ['https://filings.example/', true, true],
    ['http://filings.example/', true, true],
    ['about:srcdoc', false, true],
    ['intent://open#Intent;end', true, false],
    ['file:///page.html', true, false],
    ['tel:5550100', false, false],
  ])('answers a request for %s (top frame: %s) with %s', async (url, isTopFrame, isAllowed) => {
    await openArticle();

    expect(getWebView().props.onShouldStartLoadWithRequest({ url, isTopFrame })).toBe(isAllowed);
  });

  it.each([
    [LINKED_PAGE.url, LINKED_PAGE.url],
    ['file:///page.html', ARTICLE_URL],
  ])('loads a new window for %s in place only when it is a web URL', async (targetUrl, uri) => {
    await openArticle();

    fireEvent(getWebView(), 'openWindow', { nativeEvent: { targetUrl } });

    expect(getWebView()).toHaveProp('source', { uri });
  });

  it('shows the loading progress', async () => {
    await openArticle();

    fireEvent(getWebView(), 'loadProgress', { nativeEvent: { progress: 0.4 } });

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  it('hides the progress once the page has loaded', async () => {
    await openArticle();

    fireEvent(getWebView(), 'loadProgress', { nativeEvent: { progress: 1 } });

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('names the site of the current page', async () => {
    await openArticle();

    fireEvent(getWebView(), 'navigationStateChange', LINKED_PAGE);

    expect(screen.getByRole('heading', { name: 'filings.example' })).toBeVisible();
  });

  it('returns to the previous page', async () => {
    const app = await openArticle();
    fireEvent(getWebView(), 'navigationStateChange', LINKED_PAGE);

    await pressButton('Previous page');

    expect(app.webView.goBack).toHaveBeenCalledTimes(1);
  });

  it('returns to the previous page with the hardware back button', async () => {
    const app = await openArticle();
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    fireEvent(getWebView(), 'navigationStateChange', LINKED_PAGE);
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(app.webView.goBack).toHaveBeenCalledTimes(1);
  });

  it('opens the current page in the system browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await openArticle();
    fireEvent(getWebView(), 'navigationStateChange', LINKED_PAGE);

    await pressButton('Open in browser');

    expect(openUrl).toHaveBeenLastCalledWith(LINKED_PAGE.url);
  });

  it('says when no system browser accepts the link', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
    await openArticle();

    await pressButton('Open in browser');

    expect(await screen.findByText('No browser could open this link.')).toBeOnTheScreen();
  });

  it.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
    'shows the error state after the %s event',
    async (eventName) => {
      await openArticle();

      fireEvent(getWebView(), eventName);

      expect(screen.getByText('Can’t open this page')).toBeVisible();
    },
  );

  it('explains a failure while offline', async () => {
    const app = await openArticle();
    await app.network.setOnline(false);

    fireEvent(getWebView(), 'error');

    expect(screen.getByText('You’re offline. Reconnect, then retry.')).toBeVisible();
  });

  it('retries the page that failed', async () => {
    await openArticle();
    fireEvent(getWebView(), 'navigationStateChange', LINKED_PAGE);
    fireEvent(getWebView(), 'error');

    await pressButton('Retry');

    expect(getWebView()).toHaveProp('source', { uri: LINKED_PAGE.url });
  });
});
