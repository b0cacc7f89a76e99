const { captureScreen } = require('../support/captureScreen');
const { createHairProfile } = require('../support/hairProfiles');

const LABEL_TEXT =
  'Aqua, Cetearyl Alcohol, Glycerine, Dimethiconne, Moonflower Complex, Parfum, Butylphenyl Methylpropional. May contain: CI 19140';

// Without a detector of its own, expo-camera's web build downloads one.
const stubBarcodeDetector = ({ page }) =>
  page.addInitScript(() => {
    window.BarcodeDetector = class {
      detect = async () => [];
    };
  });

const pasteLabel =
  (text, expectedText) =>
  async ({ page }) => {
    await page.getByRole('tab', { name: 'Paste label' }).click();
    await page.getByLabel('Ingredient list').fill(text);
    await page.getByRole('button', { name: 'Check ingredients' }).click();
    await page.getByText(expectedText).first().waitFor();
  };

captureScreen('label-check', {
  path: async ({ api }) => {
    await createHairProfile(api);
    return '/label-check';
  },
  readyText: 'Find product',
  beforeOpen: stubBarcodeDetector,
  states: {
    'camera-denied': {
      beforeOpen: ({ page }) => page.context().clearPermissions(),
      readyText: 'Check any bottle',
    },
    'unknown-barcode': {
      act: async ({ page }) => {
        await page.getByLabel('Or type the barcode number').fill('96385074');
        await page.getByRole('button', { name: 'Find product' }).click();
        await page.getByText("We don't know this barcode yet").waitFor();
      },
    },
    blank: { act: pasteLabel('', 'Paste or type') },
    result: { act: pasteLabel(LABEL_TEXT, 'in label order') },
    'result-bottom': {
      act: pasteLabel(LABEL_TEXT, 'in label order'),
      isScrolledToEnd: true,
    },
    'no-ingredients': { act: pasteLabel('Zzyzx', 'We found no ingredients') },
    guest: {
      isGuest: true,
      path: '/label-check',
      act: pasteLabel('Aqua, Glycerin', 'in label order'),
    },
    offline: {
      act: async ({ page }) => {
        await page.context().setOffline(true);
        await pasteLabel(LABEL_TEXT, 'No connection')({ page });
      },
    },
  },
});

captureScreen('exclusions', {
  path: async ({ api }) => {
    const { ingredients } = await api.get('/ingredients?search=sulfate');
    await api.put('/exclusions', {
      groups: ['fragrance'],
      ingredientIds: ingredients.slice(0, 3).map(({ id }) => id),
    });
    return '/exclusions';
  },
  readyText: 'Single ingredients',
  endpoint: 'GET /exclusions',
  states: {
    bottom: { isScrolledToEnd: true },
    guest: {
      isGuest: true,
      path: '/exclusions',
      readyText: 'Leave out what you avoid',
    },
    search: {
      act: async ({ page }) => {
        await page.getByRole('button', { name: 'Add an ingredient' }).click();
        await page.getByRole('searchbox').fill('sulfate');
        await page.getByText('Already excluded').first().waitFor();
      },
    },
  },
});
