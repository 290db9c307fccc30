import type { Dialogs } from '../../src/services/dialogs';

function element(tag: string, textContent: string, onclick?: () => void): HTMLElement {
  return Object.assign(document.createElement(tag), { textContent, onclick });
}

export const browserDialogs: Dialogs = {
  ask: ({ title, message = '', choices, cancelLabel = 'Cancel' }) =>
    new Promise(resolve => {
      const dialog = document.createElement('dialog');
      const buttons = [...choices, { label: cancelLabel, answer: undefined }].map(
        ({ label, answer }) =>
          element('button', label, () => {
            resolve(answer);
            dialog.remove();
          }),
      );
      dialog.append(element('h3', title), element('p', message), ...buttons);
      dialog.onclose = () => buttons.at(-1)?.click();
      document.body.append(dialog);
      dialog.showModal();
    }),
};
