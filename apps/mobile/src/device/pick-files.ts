import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Empty if the person backs out. */
export async function pickFiles(multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return Promise.all(
    (assets ?? []).map(async ({ name, uri }) => ({
      name,
      bytes: new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    })),
  );
}
