import { screen, waitFor } from '@testing-library/react-native';
import { createTrader } from '../../../../test/apiFixtures';
import { openCloset } from '../../../../test/closetApp';
import { API_URL, enterText, pressControl } from '../../../../test/renderApp';
import { addDeclinedPair, createUniqueSku, DECLINE_REASON } from '../../../../test/shoeFixtures';

it('shows a declined shoe’s reason on its pair and resubmits it with another SKU', async () => {
  const member = await createTrader(API_URL);
  const pair = await addDeclinedPair(API_URL, member);
  const sku = createUniqueSku();
  await openCloset(member);
  await pressControl(/Declined/);
  await screen.findByText(DECLINE_REASON, { exact: false });
  await pressControl('Correct and resubmit');
  await enterText('SKU', sku);
  await pressControl('Send for review');

  expect(await screen.findByText('We’re reviewing this shoe')).toBeOnTheScreen();
  expect((await member.api.get(`/closet/${pair.id}`)).shoe.sku).toBe(sku);
});

it('keeps a typed correction when its sheet is closed', async () => {
  const member = await createTrader(API_URL);
  await addDeclinedPair(API_URL, member);
  await openCloset(member);
  await pressControl(/Declined/);
  await pressControl('Correct and resubmit');
  await enterText('Colourway', 'Moss/Cream');

  await pressControl('Close sheet');
  await waitFor(() => expect(screen.queryByLabelText('Colourway')).not.toBeOnTheScreen());
  await pressControl('Correct and resubmit');

  expect(await screen.findByLabelText('Colourway')).toHaveDisplayValue('Moss/Cream');
});
