import { screen } from '@testing-library/react-native';

import { failStorageWrites } from '../../../test/failStorageWrites';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/interactions';
import { launchScreener, setScreenerMatches } from '../../../test/launchScreener';

const SUB_DOLLAR_PRESET = { 'Sub-dollar': { maxPrice: 1 } };

async function saveFormAs(name) {
  await pressButton('Save preset');
  await typeText('Name', name);
  await pressButton('Save');
}

async function loadSubDollarPreset() {
  await pressButton('Presets');
  await pressButton(/^Sub-dollar/i);
}

describe('Acceptance check 2: Save a preset', () => {
  it('reloads the same values from the list after a restart', async () => {
    const app = await launchScreener();
    await typeText('Price (USD), maximum', '1');
    await pressControl('checkbox', /^Micro/);
    await saveFormAs('Sub-dollar');

    await app.restart();
    await openTab('Screener');
    await loadSubDollarPreset();

    expect(screen.getByLabelText('Price (USD), maximum')).toHaveDisplayValue('1');
    expect(screen.getByRole('checkbox', { name: /^Micro/ })).toBeChecked();
  });

  it.each([
    ['confirmed', true, '2'],
    ['declined', false, '1'],
  ])('follows a %s overwrite prompt', async (_description, isConfirmed, expectedMaxPrice) => {
    const app = await launchScreener(SUB_DOLLAR_PRESET);
    app.services.requestConfirmation.mockResolvedValue(isConfirmed);
    await typeText('Price (USD), maximum', '2');

    await saveFormAs(' sub-dollar');
    await app.restart();
    await openTab('Screener');
    await loadSubDollarPreset();

    expect(screen.getByLabelText('Price (USD), maximum')).toHaveDisplayValue(expectedMaxPrice);
  });

  it.each([
    ['  ', 'Enter a name'],
    ['x'.repeat(41), 'Use 40 characters or fewer'],
  ])('refuses the name %j', async (name, expectedMessage) => {
    await launchScreener();
    await typeText('Price (USD), maximum', '1');

    await saveFormAs(name);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('reports a preset that full storage could not save', async () => {
    await launchScreener();
    await typeText('Price (USD), maximum', '1');
    failStorageWrites();

    await saveFormAs('Sub-dollar');

    expect(await screen.findByText('Your changes are not saved yet')).toBeVisible();
  });
});

describe('Presets', () => {
  it('renames a preset', async () => {
    await launchScreener(SUB_DOLLAR_PRESET);
    await pressButton('Presets');

    await pressButton('Rename Sub-dollar');
    await typeText('Name', 'Pennies');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Pennies/ })).toBeVisible();
  });

  it('deletes a preset', async () => {
    await launchScreener(SUB_DOLLAR_PRESET);
    await pressButton('Presets');

    await pressButton('Delete Sub-dollar');

    expect(screen.getByText('No presets yet')).toBeVisible();
  });

  it('marks only the stocks that are new since the last run', async () => {
    const app = await launchScreener(SUB_DOLLAR_PRESET);
    await pressControl('radio', 'Sub-dollar');
    await pressButton('Run');
    await screen.findByText('VRDQ');
    await pressButton('Back');
    setScreenerMatches(app, ['VRDQ.US', 'KLTH.US']);
    await advanceTime(60_000);

    await pressButton('Run');

    expect(await screen.findByRole('button', { name: /, New$/ })).toHaveTextContent(/^KLTH/);
  });

  it('marks no stock on the first run', async () => {
    await launchScreener(SUB_DOLLAR_PRESET);
    await pressControl('radio', 'Sub-dollar');

    await pressButton('Run');
    await screen.findByText('VRDQ');

    expect(screen.queryByText('New')).toBeNull();
  });
});
