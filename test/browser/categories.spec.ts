import { addDocument, button, field } from './support/editor';
import { expect, test } from './support/fixtures';
import { tab } from './support/home';

const category = (page, name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });

test('check 8: Deleting a category', async ({ app }) => {
  await tab(app, 'Categories').click();
  await button(app, 'Add category').click();
  await field(app, 'Name').fill('Bank');
  await button(app, 'Save').click();
  await tab(app, 'Home').click();
  for (const title of ['Loan', 'Card', 'Statement']) {
    await addDocument(app, { title, category: 'Bank' });
    await button(app, 'Back').click();
  }
  await expect(app.getByRole('link')).toContainText(['Bank', 'Bank', 'Bank']);

  await tab(app, 'Categories').click();
  await category(app, 'Bank 3 documents').click();
  await button(app, 'Delete').click();
  await expect(app.getByRole('dialog')).toContainText('Its 3 documents move to Other.');
  await button(app, 'Delete').click();

  await expect(category(app, 'Other 3 documents')).toBeVisible();
  await expect(category(app, 'Bank')).toBeHidden();
  await tab(app, 'Home').click();
  await expect(app.getByRole('link')).toContainText(['Other', 'Other', 'Other']);
});

test('a category is renamed by keyboard alone, and a name in use is refused', async ({ app }) => {
  await tab(app, 'Home').press('ArrowRight');
  await category(app, 'Work').press('Enter');
  await expect(app.getByRole('dialog', { name: 'Work' })).toBeFocused();
  for (const key of ['Tab', 'Tab', 'Tab', 'Enter']) await app.keyboard.press(key);
  await expect(field(app, 'Name')).toBeFocused();

  await field(app, 'Name').fill(' IDENTITY ');
  await app.keyboard.press('Enter');
  await expect(field(app, 'Name')).toHaveAccessibleDescription(/already a category/);
  await field(app, 'Name').fill('Office');
  await app.keyboard.press('Enter');
  await expect(category(app, 'Office')).toBeFocused();

  for (const key of ['Tab', 'Enter']) await app.keyboard.press(key);
  await expect(app.getByRole('dialog', { name: 'Other' })).toBeVisible();
  await expect(button(app, 'Rename').or(button(app, 'Delete'))).toHaveCount(0);
  await app.keyboard.press('Escape');
  await expect(category(app, 'Other')).toBeFocused();
});

test("a new document starts with its category's own reminders", async ({ app }) => {
  await tab(app, 'Categories').click();
  await category(app, 'Vehicle').click();
  await app.getByRole('switch', { name: 'Its own reminders' }).press('Space');
  await app.getByRole('checkbox', { name: '30 days' }).click();
  await app.getByRole('checkbox', { name: '1 day' }).click();
  await button(app, 'Close').click();

  await tab(app, 'Home').click();
  await addDocument(app, { title: 'Road tax', category: 'Vehicle', expiry: '2099-03-10' });
  await expect(app.getByRole('list', { name: 'Reminders' }).getByRole('listitem')).toHaveText([
    /7 days/,
  ]);
});
