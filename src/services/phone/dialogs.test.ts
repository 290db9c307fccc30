import { Alert } from 'react-native';
import { dialogs } from './dialogs';

const alert = jest.spyOn(Alert, 'alert').mockReturnValue(undefined);

function ask(changes = {}) {
  const answer = dialogs.ask({
    title: 'Delete Lisbon?',
    message: 'It is also in your calendar.',
    choices: [
      { answer: 'trip', label: 'Trip only' },
      { answer: 'both', label: 'Delete both', destructive: true },
    ],
    ...changes,
  });
  const [title, message, buttons, options] = alert.mock.lastCall;
  return { answer, title, message, buttons, options };
}

it('shows the question with Cancel first and the main choice last', () => {
  expect(ask()).toMatchObject({
    title: 'Delete Lisbon?',
    message: 'It is also in your calendar.',
    buttons: [
      { text: 'Cancel', style: 'cancel' },
      { text: 'Trip only', style: 'default' },
      { text: 'Delete both', style: 'destructive' },
    ],
  });
});

it('can give Cancel another name', () => {
  expect(ask({ cancelLabel: 'Keep editing' }).buttons[0].text).toBe('Keep editing');
});

it('resolves the answer of the pressed choice', async () => {
  const { answer, buttons } = ask();
  buttons[2].onPress();

  expect(await answer).toBe('both');
});

it('resolves nothing on Cancel', async () => {
  const { answer, buttons } = ask();
  buttons[0].onPress();

  expect(await answer).toBeUndefined();
});

it('resolves nothing when Back dismisses it', async () => {
  const { answer, options } = ask();
  options.onDismiss();

  expect(options.cancelable).toBe(true);
  expect(await answer).toBeUndefined();
});
