import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

export class Html {
  constructor(readonly markup: string) {}
}

type Piece = Html | string | number | Piece[];

function render(piece: Piece): string {
  if (Array.isArray(piece)) return piece.map(render).join('');
  return piece instanceof Html ? piece.markup : escapeHtml(String(piece));
}

/** A template in which every value is escaped, unless it came from this template itself. */
export function html(strings: TemplateStringsArray, ...pieces: Piece[]): Html {
  return new Html(String.raw({ raw: strings }, ...pieces.map(render)));
}

// The app's colors.
const STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --page: #f5f7fb;
    --card: #ffffff;
    --border: #d9e2ec;
    --text: #102a43;
    --muted: #486581;
    --primary: #0073ad;
    --danger: #ba1b1b;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #0b1622;
      --card: #152536;
      --border: #2d3f52;
      --text: #f0f4f8;
      --muted: #bcccdc;
      --primary: #4dabf7;
      --danger: #ff6b6b;
    }
  }
  body {
    max-width: 44rem;
    margin: 0 auto;
    padding: 16px;
    background: var(--page);
    color: var(--text);
    font:
      1rem/1.5 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1 {
    font-size: 1.75rem;
    margin: 8px 0;
  }
  h2 {
    font-size: 1.125rem;
    margin: 0 0 8px;
  }
  p,
  ul {
    margin: 8px 0;
  }
  ul {
    padding-left: 20px;
  }
  li + li {
    margin-top: 8px;
  }
  a {
    color: var(--primary);
  }
  section {
    margin: 16px 0;
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--card);
  }
  img {
    height: 160px;
    max-width: 100%;
    margin-right: 8px;
    border-radius: 12px;
    object-fit: cover;
  }
  form {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-top: 12px;
  }
  label,
  input {
    width: 100%;
  }
  input,
  button {
    box-sizing: border-box;
    min-height: 48px;
    padding: 0 16px;
    border-radius: 12px;
    font: inherit;
  }
  input {
    border: 1px solid var(--muted);
    background: none;
    color: inherit;
  }
  button {
    border: 1px solid;
    background: none;
    color: var(--primary);
    font-weight: 600;
    cursor: pointer;
  }
  /* A page ignores clicks as it opens, so that the second half of a double click presses nothing on it. */
  a,
  button {
    animation: ignore-clicks 0.7s;
  }
  @keyframes ignore-clicks {
    from,
    to {
      pointer-events: none;
    }
  }
  .muted {
    color: var(--muted);
  }
  .danger {
    color: var(--danger);
  }
  .written {
    white-space: pre-wrap;
  }
</style>`;

export function sendPage(reply: FastifyReply, title: string, content: Html): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Paddling Conditions</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
