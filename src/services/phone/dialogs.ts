import { Alert, type AlertButton } from 'react-native';
import type { Dialogs } from '../dialogs';

export const dialogs: Dialogs = {
  ask({ title, message, choices, cancelLabel = 'Cancel' }) {
    return new Promise(resolve => {
      const cancel = (): void => resolve(undefined);
      const cancelButton: AlertButton = { text: cancelLabel, style: 'cancel', onPress: cancel };
      const choiceButtons = choices.map((choice): AlertButton => ({
        text: choice.label,
        style: choice.destructive ? 'destructive' : 'default',
        onPress: () => resolve(choice.answer),
      }));

      Alert.alert(title, message, [cancelButton, ...choiceButtons], {
        cancelable: true,
        onDismiss: cancel,
      });
    });
  },
};
