// Cache Storage, because the register is larger than localStorage allows.
const CACHE_NAME = 'sponsor-register';

export async function readRegisterFile(name: string): Promise<string | undefined> {
  const cache = await caches.open(CACHE_NAME);
  return (await cache.match(`/${name}`))?.text();
}

export async function writeRegisterFile(name: string, content: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${name}`, new Response(content));
}
