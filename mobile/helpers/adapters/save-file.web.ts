/** Safari reads the address some time after the click. */
const ADDRESS_LIFE_MS = 60_000;

/** Hands the file to the browser as a download. */
export async function saveFile(name: string, mimeType: string, bytes: Uint8Array): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFE_MS);
}
