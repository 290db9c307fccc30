import './native/mockNativeLibraries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';
import { settle, tap } from './app';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const [registeredName, getRoot] = registerComponent.mock.lastCall;

async function boot() {
  const Root = getRoot();
  render(<Root />);
  await settle(500);
}

beforeEach(() => AsyncStorage.clear());

describe('the phone entry, with the real services', () => {
  it('registers the name that both native projects start', () => {
    expect(registeredName).toBe('main');
  });

  it('opens a new install on Setup', async () => {
    await boot();

    expect(screen.getByRole('heading', { name: 'Where do you work' })).toBeOnTheScreen();
  });

  it('keeps Setup’s progress in the phone’s storage', async () => {
    await boot();
    await tap('Continue');

    screen.unmount();
    await boot();

    expect(screen.getByText(/step 2 of/)).toBeOnTheScreen();
  });

  it('writes a locked timeline for the native widgets', async () => {
    await boot();

    const [json] = requireNativeModule('WidgetStorage').publish.mock.lastCall;
    expect(JSON.parse(json)).toEqual({ version: 1, unlocked: false, days: {} });
  });
});
