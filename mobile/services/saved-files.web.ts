export async function saveCsv(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A browser's downloads are the person's own, and its pickers copy nothing. */
export async function forgetFiles(): Promise<void> {}
