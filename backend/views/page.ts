import { createHash } from 'node:crypto';
import { translator } from '@boxing/core/texts/translator';
import { LANGUAGES, type Language } from '@boxing/core/vocabulary';
import { Html, html } from './html';
import { STYLE } from './style';

const STYLE_HASH = createHash('sha256').update(STYLE).digest('base64');

/** A page runs no script and loads nothing but this server's photos. */
export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; img-src 'self' data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  'x-robots-tag': 'noindex, noimageindex',
};

export function page(language: Language, title: string, content: Html): string {
  const t = translator(language);
  const languageLinks = LANGUAGES.map(
    (other) =>
      html`<a href="?lang=${other}" lang="${other}" aria-current="${String(other === language)}"
        >${translator(other)('webCard.language')}</a
      >`,
  );
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${new Html(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <header>
          <b>${t('common.appName')}</b>
          <nav>${languageLinks}</nav>
        </header>
        <main>${content}</main>
      </body>
    </html>`.markup;
}
