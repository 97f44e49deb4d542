export async function saveFile(name: string, type: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
