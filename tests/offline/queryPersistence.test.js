import { createQueryClient } from '../../services/queryClient';
import {
  persistQueryIn,
  startQueryPersistence,
} from '../../services/queryPersistence';
import { createTestDeviceServices } from '../support/deviceServices';

const DAY_MS = 24 * 60 * 60 * 1000;
const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

let deviceServices;

beforeEach(() => {
  jest.useFakeTimers();
  deviceServices = createTestDeviceServices({ isNewInstall: true });
});

afterEach(() => jest.restoreAllMocks());

async function launchApp(accountId = 'account-1') {
  const queryClient = createQueryClient();
  const persistence = await startQueryPersistence({
    queryClient,
    deviceServices,
    accountId,
  });
  return { queryClient, persistence };
}

async function restoreData(queryKey, accountId) {
  await jest.advanceTimersByTimeAsync(2000);
  const { queryClient } = await launchApp(accountId);
  return queryClient.getQueryData(queryKey);
}

function fetchData(queryClient, cacheGroup, queryKey, data) {
  jest.setSystemTime(Date.now() + 1);
  return queryClient.fetchQuery({
    queryKey,
    queryFn: () => data,
    ...(cacheGroup && persistQueryIn(cacheGroup)),
  });
}

function countBytes(storage) {
  return Buffer.byteLength([...storage.items.values()].join(''));
}

test.each(['account', 'articles', 'catalog'])(
  '%s data is restored twelve weeks later',
  async cacheGroup => {
    const { queryClient } = await launchApp();
    await fetchData(queryClient, cacheGroup, ['item'], 'saved');
    await jest.advanceTimersByTimeAsync(2000);

    jest.setSystemTime(Date.now() + 84 * DAY_MS);

    expect(await restoreData(['item'])).toBe('saved');
  }
);

test('restored data that is not opened survives the next save', async () => {
  const firstLaunch = await launchApp();
  await fetchData(firstLaunch.queryClient, 'articles', ['first'], 'saved');
  await jest.advanceTimersByTimeAsync(2000);

  const secondLaunch = await launchApp();
  await jest.advanceTimersByTimeAsync(DAY_MS);
  await fetchData(secondLaunch.queryClient, 'articles', ['second'], 'newer');

  expect(await restoreData(['first'])).toBe('saved');
});

test('a query is not stored unless it opts in', async () => {
  const { queryClient } = await launchApp();
  await fetchData(queryClient, null, ['addresses'], '12 Rose Lane');
  await fetchData(queryClient, 'account', ['profile'], '3B');

  expect(await restoreData(['addresses'])).toBeUndefined();
});

test('data outlives a failed refetch', async () => {
  const { queryClient } = await launchApp();
  await fetchData(queryClient, 'account', ['profile'], '3B');
  await queryClient.prefetchQuery({
    queryKey: ['profile'],
    queryFn: () => Promise.reject(new Error('Timeout')),
    staleTime: 0,
    ...persistQueryIn('account'),
  });
  await fetchData(queryClient, 'account', ['shelf'], []);

  expect(await restoreData(['profile'])).toBe('3B');
});

test('an endless list keeps its first five pages', async () => {
  const { queryClient } = await launchApp();
  await queryClient.fetchInfiniteQuery({
    queryKey: ['products'],
    queryFn: ({ pageParam }) => `page ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: (_page, pages) => pages.length + 1,
    pages: 100,
    ...persistQueryIn('catalog'),
  });

  expect((await restoreData(['products'])).pageParams).toEqual([1, 2, 3, 4, 5]);
});

test("another account's data is deleted unread", async () => {
  const { queryClient } = await launchApp('account-1');
  await fetchData(queryClient, 'account', ['profile'], '3B');

  expect(await restoreData(['profile'], 'account-2')).toBeUndefined();
  expect(countBytes(deviceServices.keyValueStorage)).toBe(0);
});

test('a corrupt file costs only its own group', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { queryClient } = await launchApp();
  await fetchData(queryClient, 'articles', ['article'], 'saved');
  await deviceServices.fileStorage.setItem('query-cache.catalog', '{"cli');

  expect(await restoreData(['article'])).toBe('saved');
});

test('a write that is pending at sign-out is discarded', async () => {
  const { queryClient, persistence } = await launchApp();
  await fetchData(queryClient, 'account', ['profile'], '3B');
  await fetchData(queryClient, 'account', ['shelf'], []);

  await persistence.destroy();
  await jest.advanceTimersByTimeAsync(5000);

  expect(countBytes(deviceServices.keyValueStorage)).toBe(0);
});

test("three-byte text stays within Android's row limit", async () => {
  const { queryClient } = await launchApp();
  for (let index = 0; index < 100; index++) {
    await fetchData(queryClient, 'account', [index], '髪'.repeat(20_000));
  }

  expect(await restoreData([99])).toBeDefined();
  expect(countBytes(deviceServices.keyValueStorage)).toBeLessThan(
    ANDROID_ROW_LIMIT_BYTES
  );
});

describe('after browsing 2,000 products', () => {
  async function browseProducts() {
    const { queryClient } = await launchApp();
    await fetchData(queryClient, 'account', ['profile'], '3B');
    await fetchData(queryClient, 'articles', ['article'], 'saved');
    for (let index = 1; index <= 2000; index++) {
      const product = { index, ingredients: 'x'.repeat(10_000) };
      await fetchData(queryClient, 'catalog', ['product', index], product);
    }
    await jest.advanceTimersByTimeAsync(2000);
    return queryClient;
  }

  test('storage and memory are bounded', async () => {
    const queryClient = await browseProducts();

    expect(countBytes(deviceServices.fileStorage)).toBeLessThan(1_600_000);
    expect(queryClient.getQueriesData({ queryKey: ['product'] })).toHaveLength(
      300
    );
  });

  test('the profile, articles and latest products are still stored', async () => {
    await browseProducts();

    expect(await restoreData(['profile'])).toBe('3B');
    expect(await restoreData(['article'])).toBe('saved');
    expect(await restoreData(['product', 2000])).toBeDefined();
    expect(await restoreData(['product', 1])).toBeUndefined();
  });
});
