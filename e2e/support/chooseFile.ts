import type { Phone } from './Phone';

/** Opens the import screen's file picker and picks a file with `content`. */
export async function chooseFile(
  phone: Phone,
  content: string | Buffer,
  buttonName = 'Choose a CSV file',
): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  await (await chooser).setFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
