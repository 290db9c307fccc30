import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { storeRecords } from '../dev/storeRecords';
import type { Records } from '../src/lib/records/records';
import { aPhone } from './fakes/phone';

let currentPhone: ReturnType<typeof aPhone>;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Lets promises, writes and short timers run. */
export async function settle(milliseconds = 20) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the real app on a phone that holds the records, or as a new install. */
export async function launch(records?: Records, phone = aPhone()) {
  if (records) {
    await storeRecords(phone, records);
  }
  currentPhone = phone;
  jest.clearAllTimers();
  render(<App services={phone} />);
  await settle();
  return phone;
}

/** Kills the app and opens it again. */
export async function relaunch() {
  screen.unmount();
  await launch(undefined, currentPhone);
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function openTab(name: string) {
  await tap(name, 'tab');
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function answer(label: string) {
  currentPhone.dialogs.choose(label);
  await settle();
}
