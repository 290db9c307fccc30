import { Appearance } from 'react-native';
import { systemUi } from './systemUi';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('hands the %s theme to the phone as %s', (theme, scheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  systemUi.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(scheme);
});
