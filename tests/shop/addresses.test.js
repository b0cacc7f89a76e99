import { screen, waitFor } from '@testing-library/react-native';

import { searchOptions } from '../../components/addresses/searchOptions';
import { replyWithError } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import { LONDON_ADDRESS } from './shopReplies';

const COUNTRIES = [
  { code: 'CI', name: 'Côte d’Ivoire', hasShipping: false },
  { code: 'HK', name: 'Hong Kong', hasShipping: true },
  { code: 'UA', name: 'Ukraine', hasShipping: false },
  { code: 'GB', name: 'United Kingdom', hasShipping: true },
];

const createField = (name, label, values) => ({
  name,
  label,
  isRequired: true,
  example: null,
  options: [],
  ...values,
});

const FIELDS_BY_COUNTRY = {
  GB: [
    createField('city', 'Town or city'),
    createField('postalCode', 'Postcode'),
  ],
  HK: [
    createField('city', 'District', { isRequired: false }),
    createField('region', 'Area', {
      options: [{ code: 'Kowloon', name: 'Kowloon' }],
    }),
  ],
};

const findButton = name => screen.findByRole('button', { name });

function renderAddressBook(replies) {
  return renderApp('/addresses', {
    replies: {
      'GET /addresses': { items: [LONDON_ADDRESS] },
      'GET /countries': { items: COUNTRIES },
      'GET /countries/:code': ({ params }) => ({
        addressFields: FIELDS_BY_COUNTRY[params.code],
      }),
      'PUT /addresses/:addressId': LONDON_ADDRESS,
      ...replies,
    },
  });
}

async function openEditForm(replies) {
  const rendering = await renderAddressBook(replies);
  await rendering.user.press(await findButton('Edit 14 Larkspur Row'));
  await screen.findByLabelText('Postcode');
  return rendering;
}

test("changing the country sends only that country's fields", async () => {
  const { api, user } = await openEditForm();

  await user.press(await findButton('Country: United Kingdom'));
  await user.type(screen.getByRole('searchbox'), 'hong');
  await user.press(await screen.findByRole('radio', { name: 'Hong Kong' }));
  await user.clear(await screen.findByLabelText('District'));
  await user.press(await findButton('Area: Choose'));
  await user.press(await screen.findByRole('radio', { name: 'Kowloon' }));
  await user.press(await findButton('Save address'));

  await waitFor(() => expect(screen).toHavePathname('/addresses'));
  expect(api.getRequests('PUT /addresses/:addressId')[0].body).toEqual({
    country: 'HK',
    name: 'Amara Okafor',
    line1: '14 Larkspur Row',
    line2: '',
    city: '',
    region: 'Kowloon',
  });
});

test('empty required fields are marked and nothing is sent', async () => {
  const { api, user } = await renderAddressBook();
  await user.press(await findButton('Add an address'));
  await screen.findByLabelText('Postcode');

  await user.press(await findButton('Save address'));

  expect(await screen.findAllByText('Required.')).toHaveLength(4);
  expect(api.getRequests('POST /addresses')).toEqual([]);
});

test("the server's refusal appears beside its field and keeps the text", async () => {
  const { user } = await openEditForm({
    'PUT /addresses/:addressId': replyWithError(
      422,
      'validation_failed',
      'Check.',
      {
        fields: { postalCode: ['It should look like EC1Y 8SY.'] },
      }
    ),
  });

  await user.type(screen.getByLabelText('Postcode'), 'X');
  await user.press(await findButton('Save address'));

  expect(
    await screen.findByText('It should look like EC1Y 8SY.')
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('E8 3PBX');
});

test('leaving with unsaved text asks first', async () => {
  const { user } = await openEditForm();
  await user.type(screen.getByLabelText('Full name'), ' Jr');

  await user.press(await findButton('Back'));
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  await user.press(await findButton('Leave'));

  expect(screen).toHavePathname('/addresses');
});

test('a confirmed deletion removes the address from the list', async () => {
  const { api, user } = await renderAddressBook({
    'DELETE /addresses/:addressId': '',
  });
  await user.press(await findButton('Delete 14 Larkspur Row'));
  api.setReplies({ 'GET /addresses': { items: [] } });

  await user.press(await findButton('Delete address'));

  expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
});

test.each([
  ["cote d'iv", ['CI']],
  [' KONG ', ['HK']],
  ['uk', ['GB', 'UA']],
  ['atlantis', []],
])('searching countries for "%s" finds %j', (searchText, expectedCodes) => {
  const options = COUNTRIES.map(country => ({
    ...country,
    keywords: country.code === 'GB' ? ['uk'] : [],
  }));

  expect(searchOptions(options, searchText).map(({ code }) => code)).toEqual(
    expectedCodes
  );
});
