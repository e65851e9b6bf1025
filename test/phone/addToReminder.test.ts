import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays, localDate, localMoment } from '@/model/calendar';

import { makePdf } from '../support/files';
import { chooseFiles } from './standIns/expo-document-picker';
import { system } from './standIns/expo-notifications';
import { launchApp, press } from './support/launchApp';

test('a PDF that is added gets its reminders, and a tap on one opens it', async () => {
  const expiry = addDays(localDate(new Date()), 20);
  const morning = (daysBefore: number) => localMoment(addDays(expiry, -daysBefore), 9);
  chooseFiles.mockResolvedValue([{ name: 'policy.pdf', bytes: await makePdf() }]);
  await launchApp();

  await press('Add document');
  await press('PDF');
  await screen.findByRole('button', { name: 'Remove page' });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Car insurance');
  await press('Insurance', 'radio');
  fireEvent.changeText(screen.getByLabelText('Expiry date'), expiry);
  expect(system.prompts).toBe(0);
  await press('Save');

  await screen.findByRole('button', { name: 'Edit' });
  await waitFor(() =>
    expect(system.pending.filter(({ content }) => content.data?.documentId)).toMatchObject([
      { firesAt: morning(7), content: { title: 'Car insurance expires in 7 days' } },
      { firesAt: morning(1), content: { title: 'Car insurance expires tomorrow' } },
    ]),
  );
  expect(system.prompts).toBe(1);

  await press('Back');
  await screen.findByRole('heading', { name: 'Expiring soon' });
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  system.deliverUntil(morning(7));
  await act(async () => system.tap(system.onShow[0]!));
  await screen.findByRole('button', { name: 'Edit' });
  expect(screen.getByRole('heading', { name: 'Car insurance' })).toBeOnTheScreen();
});
