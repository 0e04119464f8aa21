export function postBody(
  origin: string,
  body: string,
  contentType = 'application/json',
): Promise<Response> {
  return fetch(`${origin}/w`, { method: 'POST', headers: { 'content-type': contentType }, body });
}

export function postPayload(origin: string, payload: unknown): Promise<Response> {
  return postBody(origin, JSON.stringify(payload));
}

/** Returns the code of the published `payload`. */
export async function publishPayload(origin: string, payload: unknown): Promise<string> {
  const response = await postPayload(origin, payload);
  if (!response.ok) throw new Error(`POST /w responded with status ${response.status}`);
  const { code } = (await response.json()) as { code: string };
  return code;
}

/** Requests `url` with the Accept header of a browser. */
export function fetchPage(url: string): Promise<Response> {
  return fetch(url, { headers: { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' } });
}
