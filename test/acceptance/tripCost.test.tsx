import { screen } from '@testing-library/react-native';
import { aUser } from '../../dev/builders';
import { launch, openTab, tap } from '../app';
import { aPhone } from '../fakes/phone';

describe('check 2: a week with a public holiday on Wednesday', () => {
  beforeEach(async () => {
    await launch(aUser({ countryCode: 'DE', regionCode: 'BY' }), aPhone({ today: '2027-01-02' }));
    await openTab('Calendar');
    await tap(/^January 2027/);
    await tap(/^Monday 4 January/);
    await tap(/^Friday 8 January/);
  });

  it('costs 4', () => {
    expect(screen.getByText('costs 4 days · 21 left after')).toBeOnTheScreen();
  });

  it('leaves 21 on Trips', async () => {
    await tap('Add trip');
    await openTab('Trips');

    expect(screen.getByLabelText('21 days left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Epiphany, 4–8 Jan, 4 days' })).toBeOnTheScreen();
  });
});
