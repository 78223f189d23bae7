import { danger } from '../../styles/palette';
import { AppText } from '../common/AppText';

interface FieldErrorProps {
  /** Formik gives a list's row errors as an array; the rows show those. */
  error: unknown;
}

export function FieldError({ error }: FieldErrorProps) {
  if (typeof error !== 'string') return null;
  return (
    <AppText
      role="alert"
      aria-live="polite"
      variant="detail"
      colour={danger.text}
    >
      {error}
    </AppText>
  );
}
