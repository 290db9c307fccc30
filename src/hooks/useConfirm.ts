import { useServices } from '../context/ServicesContext';

interface Confirmation {
  title: string;
  message?: string;
  /** The label of the button that goes ahead. */
  action: string;
  destructive?: boolean;
  cancelLabel?: string;
}

/** Asks a yes-or-no question. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialogs } = useServices();
  return async ({ action, destructive, ...question }) => {
    const choice = { answer: 'yes', label: action, destructive };
    return (await dialogs.ask({ ...question, choices: [choice] })) !== undefined;
  };
}
