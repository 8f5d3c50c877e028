import { createHash } from 'node:crypto';
import type { Download } from './feature.ts';
import { markup, type Markup } from './markup.ts';

/** The fonts and the icon come with the web app. */
const STYLE = markup`
  @font-face { font-family: Barlow; src: url(/app/text.ttf); font-display: swap }
  @font-face { font-family: Titles; src: url(/app/titles.ttf); font-weight: 600; font-display: swap }
  :root { --ground: #0B0E13; --line: #2A3340; --text: #F2F5F9; --quiet: #9AA6B6 }
  @media (prefers-color-scheme: light) {
    :root { --ground: #F4F6F9; --line: #D9DFE7; --text: #11161E; --quiet: #525E6E }
  }
  body { margin: 0 auto; max-width: 440px; min-height: 100dvh; box-sizing: border-box; padding: 24px;
    display: grid; gap: 14px; align-content: center; overflow-wrap: anywhere;
    background: var(--ground); color: var(--text); font: 18px/1.4 Barlow, system-ui, sans-serif }
  header, h1, a { font: 600 22px/1.15 Titles, system-ui, sans-serif }
  header { display: flex; gap: 12px; align-items: center; margin-bottom: 14px }
  img { border-radius: 12px }
  h1 { margin: 0; font-size: 42px }
  p { margin: 0; color: var(--quiet); white-space: pre-line }
  a { padding: 14px 28px; border-radius: 15px; background: var(--line); color: inherit;
    text-align: center; text-decoration: none }
  #open { margin-top: 10px; background: #FFC53D; color: #14110A }`;

/** Someone who is signed in to the web app goes straight on to it. */
const SCRIPT = markup`if (localStorage.token) location.replace(document.links.open.href)`;
const SCRIPT_HASH = createHash('sha256').update(SCRIPT.text).digest('base64');

const POLICY = [
  "default-src 'none'",
  "font-src 'self'",
  "img-src 'self'",
  "style-src 'unsafe-inline'",
  `script-src 'sha256-${SCRIPT_HASH}'`,
].join('; ');

interface SharePage {
  /** Such as `/m/{id}`. The app has the same path under `/app`. */
  path: string;
  /** Handed to the app, and kept out of the preview. */
  query?: Record<string, string>;
  title: string;
  description: string;
  /** False for what is missing or private, which must look the same. */
  found: boolean;
  indexed?: boolean;
  details?: Markup;
  moreLinks?: Markup;
}

/** What a share link shows to a link preview, and to someone without the app. */
export function sharePage(publicUrl: string, page: SharePage): Download {
  const { path, query, title, description, found, indexed = found } = page;
  const search = query ? `?${new URLSearchParams(query)}` : '';
  const { text } = markup`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="${indexed ? 'index' : 'noindex'}">
<title>${title} · Car Meet Map</title>
<meta property="og:site_name" content="Car Meet Map">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${description}">
<meta property="og:url" content="${publicUrl}${path}">
<meta property="og:image" content="${publicUrl}/app/icon-512.png">
<style>${STYLE}</style>
<header><img src="/app/icon-192.png" alt="" width="48" height="48">Car Meet Map</header>
<h1>${title}</h1>
<p>${description}</p>
${page.details}
<a id="open" href="/app${path}${search}">Open in Car Meet Map</a>
${page.moreLinks}
<script>${SCRIPT}</script>
</html>`;
  return { body: text, status: found ? 200 : 404, headers: { 'content-security-policy': POLICY } };
}
