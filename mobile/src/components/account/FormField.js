import { useController } from 'react-hook-form';
import { getErrorMessage } from '../../api/errors';
import TextField from '../TextField';

/** A TextField bound to field `name` of a react-hook-form `control`. */
export default function FormField({
  control,
  name,
  invalidMessage,
  serverError,
  onChangeText,
  ...fieldProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const serverMessage = serverError && getErrorMessage(serverError);

  function changeText(text) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={changeText}
      onBlur={onBlur}
      error={fieldState.invalid ? invalidMessage : serverMessage}
      {...fieldProps}
    />
  );
}
