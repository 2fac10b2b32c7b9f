import { useMutation, useQueryClient } from '@tanstack/react-query';
import Toast from 'react-native-toast-message';

export const showSuccess = (text1) => Toast.show({ type: 'success', text1 });
export const showError = ({ message }) => Toast.show({ type: 'error', text1: message, visibilityTime: 7000 });

/** Returns a function that refetches resources, by the first word of their query keys. */
export function useRefresh() {
  const queryClient = useQueryClient();
  return (...resources) =>
    Promise.all(resources.map((resource) => queryClient.invalidateQueries({ queryKey: [resource] })));
}

/** A mutation for a button: it refetches `refresh` either way, toasts `success`, and shows a refusal's message. */
export function useAction(mutationFn, { refresh = [], success, onSuccess } = {}) {
  const refetch = useRefresh();
  return useMutation({
    mutationFn,
    onError: showError,
    onSuccess(result, input) {
      if (success) showSuccess(success);
      return onSuccess?.(result, input);
    },
    onSettled: () => refetch(...refresh),
  });
}
