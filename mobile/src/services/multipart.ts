declare global {
  interface FormData {
    /** React Native's networking streams a part of this shape from the file at `uri`. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

export async function appendJpegPart(form: FormData, partName: string, uri: string): Promise<void> {
  form.append(partName, { uri, name: `${partName}.jpg`, type: 'image/jpeg' });
}
