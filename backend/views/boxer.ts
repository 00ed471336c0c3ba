import type { BoxerCard } from '@boxing/core/schemas/public';
import { translator, type Translate } from '@boxing/core/texts/translator';
import type { Language } from '@boxing/core/vocabulary';
import { fullName } from '@boxing/core/wording/boxing';
import { decimal, dotted } from '@boxing/core/wording/phrases';
import { hallNow, momentText } from '@boxing/core/wording/standing';
import { historySection, resultsSection, standingSection } from './career';
import { html, type Html } from './html';
import { page } from './page';

interface Visit {
  language: Language;
  /** Whether this server also serves the web app, where a boxer can be followed. */
  hasWebApp: boolean;
}

function heroSection(t: Translate, card: BoxerCard): Html {
  const { surname, name, club, photoUrls, weightKg, heightCm } = card;
  const facts = [
    [t('following.boxer.ageLabel'), t('following.boxer.age', { count: card.age })],
    [t('following.boxer.weight'), weightKg === null ? '—' : t('boxing.kg', { value: decimal(weightKg) })],
    [t('following.boxer.height'), heightCm === null ? '—' : t('boxing.cm', { value: heightCm })],
    [t('following.boxer.streak'), card.winStreak],
  ];
  const face = photoUrls[0]
    ? html`<img class="face" src="${photoUrls[0]}" alt="" />`
    : html`<div class="face" aria-hidden="true">${[surname, name].map(([initial]) => initial)}</div>`;
  return html`<section class="hero">
    ${face}
    <h1>${fullName(card)}</h1>
    <p class="quiet">${dotted(club.name, club.city, t('boxing.birthYear', { year: card.birthYear }))}</p>
    <dl>
      ${facts.map(
        ([label, value]) =>
          html`<div>
            <dt>${label}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
  </section>`;
}

export function boxerPage(card: BoxerCard, { language, hasWebApp, now }: Visit & { now: number }): string {
  const t = translator(language);
  const hall = hallNow(card.standing, now);
  return page(
    language,
    fullName(card),
    html`${heroSection(t, card)} ${standingSection(t, card, hall)}
      ${hasWebApp && html`<a class="button" href="/boxers/${card.id}">${t('webCard.follow')}</a>`}
      ${resultsSection(t, card, hall)} ${historySection(t, card)}
      <p class="quiet note">${t('webCard.snapshot', { time: momentText(t, now, hall) })}</p>`,
  );
}

export function missingBoxerPage({ language, hasWebApp }: Visit): string {
  const t = translator(language);
  return page(
    language,
    t('webCard.missing'),
    html`<section class="hero">
        <h1>${t('webCard.missing')}</h1>
        <p class="quiet">${t('webCard.missingHint')}</p>
      </section>
      ${hasWebApp && html`<a class="button" href="/search">${t('webCard.search')}</a>`}`,
  );
}
