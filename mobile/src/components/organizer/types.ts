import type { Registration } from '@chipless/core';

/** Each dialog makes one change on the server and passes the reply to `onChanged`, which closes it. */
export interface RegistrationDialogProps {
  registration: Registration;
  onChanged: (registration: Registration) => void;
  onClose: () => void;
}
