import type {HttpResponse} from '../../types/transport';

export interface RouteRequest {
  query: URLSearchParams;
  /** Empty unless the body is form-encoded. */
  form: URLSearchParams;
  headers: Record<string, string>;
  body: string;
}

export type RouteHandler = (request: RouteRequest) => HttpResponse;

/** Keys are a method and a path, such as `GET /watch`. */
export type Routes = Record<string, RouteHandler>;

const PAGE_STYLE = `
  :root { color-scheme: light dark; font: 17px/1.4 system-ui, sans-serif; }
  body { margin: 0; padding: 24px; overflow-wrap: anywhere; }
  h1 { font-size: 24px; line-height: 1.2; }
  form { display: grid; gap: 8px; margin: 24px 0; }
  button { min-height: 48px; border: 1px solid; border-radius: 6px; background: none; font: inherit; }
  button[value=allow] { border: 0; background: #1d3f9e; color: #fff; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

export function createJsonResponse(body: object, status = 200): HttpResponse {
  return {status, headers: {'content-type': 'application/json'}, body: JSON.stringify(body)};
}

export function createPageResponse(title: string, contentHtml = '', status = 200): HttpResponse {
  return {
    status,
    headers: {'content-type': 'text/html; charset=utf-8'},
    body: `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
      <title>${escapeHtml(title)}</title><link rel="icon" href="data:,"><style>${PAGE_STYLE}</style>
      <main><h1>${escapeHtml(title)}</h1>${contentHtml}
      <small>This page is a local stand-in. No real account is involved.</small></main></html>`,
  };
}

/** The form posts `decision` to the page's own URL. */
export function createConsentResponse(title: string, text: string): HttpResponse {
  return createPageResponse(
    title,
    `<p>${escapeHtml(text)}</p><form method="post">
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny">Deny</button></form>`,
  );
}
