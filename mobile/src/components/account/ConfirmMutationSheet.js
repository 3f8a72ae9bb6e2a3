import ConfirmSheet from '../ConfirmSheet';
import { showErrorToast, showToast } from '../toasts';

/** Asks before it runs `mutation` with `variables`, and reports the outcome in a toast. */
export default function ConfirmMutationSheet({
  mutation,
  variables,
  successMessage,
  onClose,
  ...sheetProps
}) {
  async function runMutation() {
    try {
      await mutation.mutateAsync(variables);
      if (successMessage) showToast(successMessage);
    } catch (error) {
      showErrorToast(error);
    }
    onClose();
  }

  return (
    <ConfirmSheet
      destructive
      loading={mutation.isPending}
      onConfirm={runMutation}
      onCancel={onClose}
      {...sheetProps}
    />
  );
}
