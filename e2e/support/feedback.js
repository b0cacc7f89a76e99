const { generateHairPhoto } = require('./photos');

const FEEDBACK_MESSAGE =
  'The float test timer kept running after I skipped the test.';

async function writeFeedback(page) {
  await page.getByRole('button', { name: 'Bug' }).click();
  await page.getByLabel('Message').fill(FEEDBACK_MESSAGE);
}

async function addScreenshot(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a screenshot' }).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'screenshot.jpg',
    mimeType: 'image/jpeg',
    buffer: generateHairPhoto(),
  });
  await page.getByText('Screenshot added').waitFor();
}

module.exports = { addScreenshot, FEEDBACK_MESSAGE, writeFeedback };
