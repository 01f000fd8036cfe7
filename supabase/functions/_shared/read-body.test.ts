import { readBody } from './read-body.ts';

const requestFrom = (source: UnderlyingDefaultSource<Uint8Array>) =>
  new Request('http://localhost', { method: 'POST', body: new ReadableStream(source), duplex: 'half' });

function byteByByte(text: string) {
  const bytes = [...new TextEncoder().encode(text)];
  return requestFrom({
    pull: (stream) =>
      bytes.length > 0 ? stream.enqueue(Uint8Array.from(bytes.splice(0, 1))) : stream.close(),
  });
}

it('joins characters that are split between chunks', async () => {
  expect(await readBody(byteByByte('週😀'), 7)).toBe('週😀');
});

it('counts bytes, not characters', async () => {
  expect(await readBody(byteByByte('週😀'), 6)).toBeNull();
});

it('stops reading an endless body', async () => {
  const cancel = jest.fn();
  const endless = requestFrom({ pull: (stream) => stream.enqueue(new Uint8Array(100)), cancel });

  expect(await readBody(endless, 1000)).toBeNull();
  expect(cancel).toHaveBeenCalled();
});
