/** Yields `chunks`, and throws once their total length exceeds `maxBytes`. */
export async function* limitSize(chunks, maxBytes) {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new Error(`response exceeds ${maxBytes} bytes`);
    yield chunk;
  }
}
