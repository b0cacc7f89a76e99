const { expect, test } = require('./support/fixtures');

test('acceptance 11: an article that was read stays readable in airplane mode', async ({
  page,
  guest,
}) => {
  const { articles } = await guest.api.get('/articles');
  const articleLink = page.getByRole('link', { name: articles[0].title });
  const sourcesHeading = page.getByRole('heading', { name: 'Sources' });
  await page.goto('/articles');
  await articleLink.click();
  await expect(sourcesHeading).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.context().setOffline(true);
  await articleLink.click();

  await expect(sourcesHeading).toBeVisible();
  await expect(
    page.getByText("You're offline").filter({ visible: true })
  ).toBeVisible();
});
