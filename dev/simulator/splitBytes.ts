/** Returns copies of consecutive chunks of at most maxLength bytes. */
export function splitBytes(bytes: Uint8Array, maxLength: number): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length; offset += maxLength) {
    chunks.push(bytes.slice(offset, offset + maxLength));
  }
  return chunks;
}
