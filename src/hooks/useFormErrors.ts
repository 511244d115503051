import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { type FeatureName, useErrorMessages } from './useErrorMessages';

/**
 * Returns a function that shows a failed request on `form`: field errors beside the fields of the
 * same name, and any other error as `formState.errors.root`.
 */
export function useFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  feature: FeatureName,
): (error: unknown) => void {
  const { getFieldMessages, getErrorMessage } = useErrorMessages(feature);

  return (error) => {
    const fieldMessages = Object.entries(getFieldMessages(error)).filter(
      ([field]) => field in form.getValues(),
    );
    for (const [field, message] of fieldMessages) form.setError(field as Path<Values>, { message });
    if (fieldMessages.length === 0) form.setError('root', { message: getErrorMessage(error) });
  };
}
