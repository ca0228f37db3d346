import type { Phone } from './phone';

/** Taps the import's button and answers the file chooser with `contentsByName`. */
export async function pickFiles(phone: Phone, contentsByName: Record<string, string | Uint8Array>) {
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tapButton(/^Choose (other )?files$/),
  ]);
  await fileChooser.setFiles(
    Object.entries(contentsByName).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}
