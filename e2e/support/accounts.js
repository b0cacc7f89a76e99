const { randomUUID } = require('node:crypto');

const { API_URL } = require('./environment');
const { generateHairPhoto } = require('./photos');

/** A client whose methods resolve to the JSON body and throw on an error. */
function createApi(request, accessToken) {
  async function sendRequest(method, path, options, extraHeaders) {
    const response = await request.fetch(API_URL + path, {
      method,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...extraHeaders,
      },
      ...options,
    });
    const text = await response.text();
    if (!response.ok()) {
      throw new Error(`${method} ${path}: ${response.status()} ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  return {
    get: path => sendRequest('GET', path),
    post: (path, data, headers) => sendRequest('POST', path, { data }, headers),
    put: (path, data) => sendRequest('PUT', path, { data }),
    patch: (path, data) => sendRequest('PATCH', path, { data }),
    delete: path => sendRequest('DELETE', path),
    uploadPhoto: (purpose, buffer = generateHairPhoto()) =>
      sendRequest('POST', '/media', {
        multipart: {
          purpose,
          file: { name: 'photo.jpg', mimeType: 'image/jpeg', buffer },
        },
      }),
  };
}

function generateEmail() {
  return `shopper-${randomUUID().slice(0, 8)}@example.com`;
}

/** Reads the newest code sent to `email` from the development inbox. */
async function readSignInCode(request, email) {
  const messages = await createApi(request).get(
    `/dev/inbox.json?recipient=${encodeURIComponent(email)}`
  );
  const { body } = messages.find(({ subject }) => subject.includes('code'));
  return body.match(/\b\d{6}\b/)[0];
}

/** Signs in through the API, which creates the account if it is new. */
async function signIn(request, email = generateEmail()) {
  const guestApi = createApi(request);
  await guestApi.post('/auth/code', { email });
  const { accessToken, refreshToken, user } = await guestApi.post(
    '/auth/verify',
    { email, code: await readSignInCode(request, email) }
  );
  return {
    email,
    api: createApi(request, accessToken),
    credentials: {
      accountId: user.id,
      accessToken,
      refreshToken,
      refreshKey: randomUUID(),
    },
  };
}

/** Creates an account that has completed Profile Setup. */
async function createShopper(request) {
  const shopper = await signIn(request);
  await shopper.api.patch('/me', {
    displayName: 'Amara',
    chemicallyTreated: false,
  });
  return shopper;
}

/** Makes `page` start past onboarding, and signed in if given `credentials`. */
async function storeSession(page, credentials) {
  await page.addInitScript(initialCredentials => {
    // Only the first load stores them, so that a sign-out survives a reload.
    if (!localStorage.getItem('hasCompletedOnboarding')) {
      localStorage.setItem('hasCompletedOnboarding', 'true');
      localStorage.setItem('credentials', JSON.stringify(initialCredentials));
    }
  }, credentials ?? null);
}

module.exports = {
  createApi,
  createShopper,
  generateEmail,
  readSignInCode,
  signIn,
  storeSession,
};
