import type { Phone } from './phone';
import { server } from './server';

/** Enters the last code that was sent to `email`. */
export async function submitSignInCode(phone: Phone, email: string): Promise<void> {
  await phone.typeText('Code', await server.readSignInCode(email));
  await phone.pressControl('Verify code');
}

export async function signInByCode(phone: Phone, email: string): Promise<void> {
  await phone.typeText('E-mail', email);
  await phone.pressControl('E-mail me a code');
  await submitSignInCode(phone, email);
}
