import { screen } from '@testing-library/react-native';
import { button, launch, pressAndroidBack, tap, type } from '../app';
import { aPhone } from '../fakes/phone';
import { chooseDate, continueTo, finishSetup, pick, ringOnHome, toggleWeekdays } from '../steps';

const installIn = (country: string) => launch(undefined, aPhone({ country }));

describe('Setup’s defaults', () => {
  it('take the country from the phone', async () => {
    await installIn('DE');

    expect(button('Country: Germany')).toBeOnTheScreen();
  });

  it('take Friday and Saturday off in Saudi Arabia', async () => {
    await installIn('SA');

    await continueTo('Which days do you work');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
    expect(screen.getByRole('checkbox', { name: 'Friday' })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Saturday' })).not.toBeChecked();
  });

  it('move the home city to a newly chosen country', async () => {
    await installIn('GB');

    await pick('Country', 'France');
    await continueTo('Where do you fly from');

    expect(button('Home city: Paris (CDG)')).toBeOnTheScreen();
  });

  it('move the home city to the chosen region', async () => {
    await installIn('DE');
    await continueTo('Which region');

    await pick('Region', 'Bavaria');
    await continueTo('Where do you fly from');

    expect(button('Home city: Munich (MUC)')).toBeOnTheScreen();
  });

  it('reach Home with nothing typed', async () => {
    await installIn('NL');

    await finishSetup();

    expect(await ringOnHome()).toBe('25 days left in 2027. 0 used, 0 booked.');
  });
});

describe('Setup refuses', () => {
  it('no country, when the phone’s is unknown', async () => {
    await installIn('ZZ');

    await tap('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose your country');
  });

  it('no region in the United Kingdom', async () => {
    await installIn('GB');
    await continueTo('Which region');

    await tap('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Choose your region/);
  });

  it('a week with no working day', async () => {
    await installIn('NL');
    await continueTo('Which days do you work');

    await toggleWeekdays('Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday');
    await tap('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one working day');
    expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(0);
  });

  it.each([
    ['367', 'Enter 0 to 366 days'],
    ['-1', 'Enter 0 to 366 days'],
    ['lots', 'Enter a number, such as 2 or 2.5'],
  ])('an allowance of "%s", and keeps the text', async (text, message) => {
    await installIn('NL');
    await continueTo('How much leave do you get');

    await type('Days a year', text);
    await tap('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Days a year')).toHaveDisplayValue(text);
  });
});

describe('Setup', () => {
  it('counts the days already used and carried over', async () => {
    await installIn('NL');
    await continueTo('How much leave do you get');

    await tap('Days a year: more');
    await type('Days already used', '2');
    await tap('Continue');
    await type('Days carried over', '5');
    await chooseDate('Use them by', '2027-02-28');
    await finishSetup();

    expect(await ringOnHome()).toBe('28.5 days left in 2027. 2 used, 0 booked.');
    expect(screen.getByText('3 days expire on 28 February')).toBeOnTheScreen();
  });

  it('finds a home city by its airport code', async () => {
    await installIn('NL');
    await continueTo('Where do you fly from');

    await pick('Home city', 'Munich (MUC)', 'muc');

    expect(button('Home city: Munich (MUC)')).toBeOnTheScreen();
  });

  it('goes back a step on Android’s back button', async () => {
    await installIn('GB');
    await continueTo('Which region');

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Where do you work' })).toBeOnTheScreen();
  });
});
