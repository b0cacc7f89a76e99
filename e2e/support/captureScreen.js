const fs = require('node:fs');
const path = require('node:path');

const { matchRoute } = require('../../tests/support/matchRoute');
const {
  createApi,
  createShopper,
  signIn,
  storeSession,
} = require('./accounts');
const { writeContactSheets } = require('./contactSheets');
const { API_URL, SCREENSHOT_DIRECTORY } = require('./environment');
const { expect, test } = require('./fixtures');
const { applyVariant, SELECTED_VARIANTS } = require('./variants');

const ANIMATION_TIMEOUT_MS = 350;
const OFFLINE_BANNER_TEXT = "You're offline";
const SERVER_ERROR = {
  code: 'server_error',
  message: 'Something went wrong on our side. Please try again.',
};

async function interceptRoute(page, apiRoute, handleRoute) {
  await page.route(`${API_URL}/**`, route => {
    const request = route.request();
    const { pathname } = new URL(request.url());
    return matchRoute(apiRoute, request.method(), pathname)
      ? handleRoute(route)
      : route.fallback();
  });
}

async function fulfillWithReply(route, reply) {
  if (typeof reply !== 'function') {
    return route.fulfill({ json: reply });
  }
  const response = await route.fetch();
  return route.fulfill({ json: await reply(await response.json()) });
}

function createEndpointStates(endpoint) {
  return {
    loading: {
      readyText: null,
      beforeOpen: async ({ page }) => interceptRoute(page, endpoint, () => {}),
      act: ({ page }) => page.getByRole('heading').first().waitFor(),
    },
    error: {
      readyText: 'Retry',
      beforeOpen: ({ page }) =>
        interceptRoute(page, endpoint, route =>
          route.fulfill({ status: 500, json: SERVER_ERROR })
        ),
    },
    offline: {
      act: async ({ page }) => {
        await page.context().setOffline(true);
        await waitForText(page, OFFLINE_BANNER_TEXT);
      },
    },
    'offline-uncached': {
      readyText: OFFLINE_BANNER_TEXT,
      beforeOpen: ({ page }) =>
        page.route(`${API_URL}/**`, route => route.abort()),
    },
  };
}

async function waitForText(page, text) {
  await expect(
    page.getByText(text).filter({ visible: true }).first()
  ).toBeVisible();
}

function scrollToEnd(page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (/auto|scroll/.test(getComputedStyle(element).overflowY)) {
        element.scrollTop = element.scrollHeight;
      }
    }
  });
}

async function prepareUser(page, request, { isNewInstall, isGuest, email }) {
  if (isNewInstall) {
    return { api: createApi(request) };
  }
  if (isGuest) {
    await storeSession(page);
    return { api: createApi(request) };
  }
  const user = await (email ? signIn(request, email) : createShopper(request));
  await storeSession(page, user.credentials);
  return user;
}

async function openState(page, request, state) {
  const { api } = await prepareUser(page, request, state);
  const context = { page, api, request };
  const url =
    typeof state.path === 'function' ? await state.path(context) : state.path;

  for (const [apiRoute, reply] of Object.entries(state.replies ?? {})) {
    await interceptRoute(page, apiRoute, route =>
      fulfillWithReply(route, reply)
    );
  }
  await state.beforeOpen?.(context);
  await page.goto(url);
  if (state.readyText) {
    await waitForText(page, state.readyText);
  }
  await state.act?.(context);
}

async function captureState({ page, request }, directory, stateName, state) {
  const cdpSession = await page.context().newCDPSession(page);
  await applyVariant(page, cdpSession, SELECTED_VARIANTS[0]);
  await openState(page, request, state);

  for (const variant of SELECTED_VARIANTS) {
    await applyVariant(page, cdpSession, variant);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    if (state.isScrolledToEnd) {
      await scrollToEnd(page);
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    }
    // Scrolling an element into view can shift the document; a phone has none.
    await page.evaluate(() => window.scrollTo(0, 0));
    await page.screenshot({
      path: path.join(directory, `${stateName}.${variant.name}.png`),
    });
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

/**
 * @typedef {object} ScreenState
 * @property {string | Function} path A URL, or a function of `{ page, api }`
 *   that creates data and returns one.
 * @property {string | RegExp} [readyText] Shown once the screen has loaded.
 * @property {boolean} [isGuest]
 * @property {boolean} [isNewInstall]
 * @property {string} [email] An account to use in place of a new one.
 * @property {object} [replies] Maps a route such as 'GET /cart' to a body, or
 *   to a function of the real body.
 * @property {Function} [beforeOpen] Runs before the screen is opened.
 * @property {Function} [act] Runs after `readyText` is shown.
 * @property {boolean} [isScrolledToEnd]
 */

/**
 * Declares one test for each state of a screen, which saves it in each variant.
 * `endpoint` adds the loading, error and offline states. Each of `states`
 * overrides properties of the default state.
 *
 * @param {string} screenName
 * @param {ScreenState & {endpoint?: string, states?: object}} screen
 */
function captureScreen(screenName, { endpoint, states, ...defaultState }) {
  const directory = path.join(SCREENSHOT_DIRECTORY, screenName);
  const allStates = {
    default: {},
    ...(endpoint && createEndpointStates(endpoint)),
    ...states,
  };

  test.describe(screenName, () => {
    for (const [stateName, overrides] of Object.entries(allStates)) {
      test(stateName, ({ page, request }) =>
        captureState({ page, request }, directory, stateName, {
          ...defaultState,
          ...overrides,
        })
      );
    }

    test.afterAll(async ({ browser }) => {
      if (fs.existsSync(directory)) {
        await writeContactSheets(browser, screenName, Object.keys(allStates));
      }
    });
  });
}

module.exports = { captureScreen };
