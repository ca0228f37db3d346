import type { Phone } from './phone';

export async function openPairing(phone: Phone) {
  await phone.getButton('Pump').waitFor();
  await phone.tapButton('Settings');
  await phone.tapButton(/^Pump pairing/);
}

/** Pairs the simulated pump, starting and ending on Today. */
export async function pairPump(phone: Phone) {
  await openPairing(phone);
  await phone.tapButton(/^Simulated pump/);
  await phone.tapButton('Done');
  await phone.getByRole('heading', 'Settings').waitFor();
  await phone.tapButton('Back');
}

/** Resolves once the live banner shows the session. */
export async function switchPumpOn(phone: Phone) {
  await phone.callDevControl('pumpSimulator', 'switchOn');
  await phone.getButton(/^Pump is running/).waitFor();
}
