import { expect, getButton, test } from '../support/browser';
import { dragHandle } from '../support/drag';
import { createAccount } from '../support/room';

test('dragging a sheet down closes it', async ({ backend, openDevice }) => {
  const page = await openDevice(await createAccount(backend));
  await getButton(page, 'Settings').tap();
  await getButton(page, /Appearance/).tap();
  const sheet = page.getByRole('dialog');

  await dragHandle(sheet.getByRole('heading'), sheet.getByRole('radio').last());

  await expect(sheet).toBeHidden();
});
