import { screen } from '@testing-library/react-native';
import { aUser } from '../../dev/builders';
import { doubleTap, launch, openTab, tap, type } from '../app';
import { chooseDate, ringOnHome, rowsOnTrips, spoken } from '../steps';

const plannedDates = () => spoken(/^Drop /).map(label => label.replace('Drop ', ''));

describe('Plan my year, with 3 days', () => {
  beforeEach(async () => {
    await launch(aUser({ allowanceDays: 3 }));
    await openTab('Breaks');
    await tap('Plan my year');
  });

  it('spends them around three holidays', () => {
    expect(plannedDates()).toEqual(['26–30 Mar', '28–31 Aug', '25–29 Dec']);
    expect(spoken(/ become /)).toEqual(['3 days become 14 days off']);
  });

  it('plans again without a dropped break', async () => {
    await tap('Drop 26–30 Mar');

    expect(plannedDates()).toHaveLength(3);
    expect(plannedDates()).not.toContain('26–30 Mar');
  });

  it('adds one break as a trip named after its holiday', async () => {
    await tap('Add 26–30 Mar');
    await tap('Back');

    expect(await rowsOnTrips()).toEqual(['Easter, 26–30 Mar, 1 day']);
  });

  it('adds every break once, even on a double tap', async () => {
    await doubleTap('Add all');
    await tap('See my trips');

    expect(await rowsOnTrips()).toHaveLength(3);
    expect(await ringOnHome()).toBe('0 days left in 2027. 0 used, 3 booked.');
  });

  it.each([
    ['Undo 26–30 Mar', '2027 · 1 day left'],
    ['Undo all', '2027 · 3 days left'],
  ])('gives the days back on "%s"', async (undo, caption) => {
    await tap('Add all');

    await tap(undo);

    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  it('says what an impossible style would need', async () => {
    await tap('One big trip');

    expect(screen.getByText(/^One big trip needs/)).toHaveTextContent(
      'One big trip needs at least 8 days for a break of 14 days, and 2027 has 3 left.',
    );
  });

  it('refuses to spend more days than there are', async () => {
    await type('Days to spend', '4');

    expect(screen.getByRole('alert')).toHaveTextContent('You have 3 days to spend');
  });

  it('keeps clear of must-work dates', async () => {
    await tap('Must-work dates');
    await tap('Add dates');
    await type('Name', 'Launch');
    await chooseDate('From', '2027-03-30');
    await tap('Save');
    await tap('Back');

    expect(plannedDates()[0]).toBe('25–29 Mar');
  });
});

it('Breaks says when no leave is left, and offers next year’s', async () => {
  await launch(aUser({ alreadyUsedDays: 25 }));

  await openTab('Breaks');

  expect(screen.getByText(/^No leave left in 2027.* out of 2028\.$/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Take \d/ })[0]).toHaveTextContent(/Apr 2028/);
});
