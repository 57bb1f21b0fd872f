export async function photoBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function discardCopy(uri: string): void {
  URL.revokeObjectURL(uri);
}
