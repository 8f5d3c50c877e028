import { createHash } from 'node:crypto';
import type { Download } from './feature.ts';
import { markup, type Markup } from './markup.ts';

const STYLE = markup`
  body { margin: 0 auto; max-width: 440px; min-height: 100dvh; box-sizing: border-box; padding: 24px;
    display: grid; gap: 14px; align-content: center; overflow-wrap: anywhere;
    background: #0B0E13; color: #F2F5F9; font: 18px/1.4 system-ui, sans-serif }
  small { color: #FFC53D; font-weight: 600; letter-spacing: 1px; text-transform: uppercase }
  h1 { margin: 0; font-size: 34px; line-height: 1.15 }
  p { margin: 0; color: #9AA6B6; white-space: pre-line }
  a { padding: 15px 28px; border-radius: 15px; background: #2A3340; color: inherit;
    font-weight: 600; text-align: center; text-decoration: none }
  #open { margin-top: 10px; background: #FFC53D; color: #14110A }`;

/** Someone who is signed in to the web app goes straight on to it. */
const SCRIPT = markup`if (localStorage.token) location.replace(document.links.open.href)`;
const SCRIPT_HASH = createHash('sha256').update(SCRIPT.text).digest('base64');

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
<style>${STYLE}</style>
<small>Car Meet Map</small>
<h1>${title}</h1>
<p>${description}</p>
${page.details}
<a id="open" href="/app${path}${search}">Open in Car Meet Map</a>
${page.moreLinks}
<script>${SCRIPT}</script>
</html>`;
  const policy = `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${SCRIPT_HASH}'`;
  return { body: text, status: found ? 200 : 404, headers: { 'content-security-policy': policy } };
}
