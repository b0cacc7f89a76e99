import { screen } from '@testing-library/react-native';

import { replyWithError } from '../support/mockApi';
import { buildProductSummary } from '../support/productBuilders';
import { advanceTime, renderApp } from '../support/renderApp';

const AD = {
  id: 'ad-1',
  title: "What's in that bottle?",
  message: 'Paste any label.',
  actionLabel: 'Check a label',
  targetPath: '/label-check',
  cover: 'labels',
};
const AD_ROLE = ['link', { name: /^Advertisement/ }];

function renderWithAds(url, adsReply = { ads: [AD] }) {
  const products = Array.from({ length: 6 }, (_, index) =>
    buildProductSummary({ id: `product-${index}` })
  );
  return renderApp(url, {
    replies: {
      'GET /ads': adsReply,
      'GET /home': { hasProfile: false, journey: null, rows: [] },
      'GET /products': { products, totalCount: 6, nextPage: null },
    },
  });
}

test.each(['/home', '/catalog'])('%s shows one labeled ad', async url => {
  await renderWithAds(url);

  expect(await screen.findByRole(...AD_ROLE)).toHaveTextContent(/^Ad ·/);
});

test.each(['/scan', '/my-hair', '/checkout'])(
  '%s requests no ad',
  async url => {
    const { api } = await renderWithAds(url);
    await advanceTime(1000);

    expect(api.getRequests('GET /ads')).toHaveLength(0);
  }
);

test('pressing an ad opens its target', async () => {
  const { user } = await renderWithAds('/home');

  await user.press(await screen.findByRole(...AD_ROLE));

  expect(screen).toHavePathname('/label-check');
});

test('the request has no parameters', async () => {
  const { api } = await renderWithAds('/home');
  await screen.findByRole(...AD_ROLE);

  expect(api.getRequests('GET /ads')[0].query).toEqual({});
});

test('the slot collapses when the request fails', async () => {
  await renderWithAds('/home', replyWithError(500, 'internal_error', 'Failed'));
  await advanceTime(10_000);

  expect(screen.queryByRole(...AD_ROLE)).toBeNull();
  expect(screen.queryByText('Retry')).toBeNull();
});
