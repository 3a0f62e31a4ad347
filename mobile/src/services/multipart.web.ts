export async function appendJpegPart(form: FormData, partName: string, uri: string): Promise<void> {
  const content = await (await fetch(uri)).blob();
  form.append(partName, new File([content], `${partName}.jpg`, { type: 'image/jpeg' }));
}
