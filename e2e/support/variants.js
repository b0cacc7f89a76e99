// An iPhone with a notch and a home indicator, and the smallest supported one.
const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

const ALL_VARIANTS = PHONES.flatMap(phone =>
  ['light', 'dark'].map(colorScheme => ({
    ...phone,
    colorScheme,
    name: `${colorScheme}-${phone.viewport.width}`,
  }))
);

/** All variants, or those named in VARIANTS, as in `light-390,dark-320`. */
const SELECTED_VARIANTS = ALL_VARIANTS.filter(
  ({ name }) => process.env.VARIANTS?.split(',').includes(name) ?? true
);

async function applyVariant(page, cdpSession, variant) {
  const { viewport, colorScheme, insets } = variant;
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

module.exports = { applyVariant, SELECTED_VARIANTS };
