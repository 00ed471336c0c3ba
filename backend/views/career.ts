import type { Appearance, Bout, BoxerCard, Corner, NextBout } from '@boxing/core/schemas/public';
import type { Translate } from '@boxing/core/texts/translator';
import { cornerOf, isOver, opponentOf } from '@boxing/core/tournament/bouts';
import {
  categoryName,
  fullName,
  placeName,
  ringAndNumber,
  stageName,
  standingName,
} from '@boxing/core/wording/boxing';
import { dateRange } from '@boxing/core/wording/dates';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import { movedText, queueText, resultText, standingHint } from '@boxing/core/wording/standing';
import { pauseText, startLine, type HallNow } from '@boxing/core/wording/start';
import { html, type Html } from './html';

/** Keeps the page small on a hall's poor signal. The app has the rest. */
const MAX_TOURNAMENTS = 10;

function opponentLine(t: Translate, opponent: Corner): Html {
  const link = html`<a href="/b/${opponent.id}?lang=${t('webCard.code')}">${fullName(opponent)}</a>`;
  return html`<p class="quiet">${capitalized(t('following.opponent'))}: ${link}, ${opponent.club.name}</p>`;
}

function quietLine(phrase: string | null): Html {
  return phrase ? html`<p class="quiet">${capitalized(phrase)}</p>` : html``;
}

function nextBoutLines(t: Translate, bout: NextBout, boxerId: string, hall: HallNow): Html {
  const corner = cornerOf(bout, boxerId);
  return html`<h3>${capitalized(dotted(ringAndNumber(t, bout), stageName(t, bout.stage)))}</h3>
    ${quietLine(dotted(pauseText(t, bout, hall.now), queueText(t, bout), movedText(t, bout, hall)))}
    <p class="quiet"><b class="${corner}">${capitalized(t(`boxing.corner.${corner}`))}</b></p>
    ${opponentLine(t, bout.opponent)}`;
}

export function standingSection(t: Translate, { id, standing }: BoxerCard, hall: HallNow): Html {
  const { nextBout, tournament, category, state } = standing;
  const hint = standingHint(t, standing);
  const entered = state !== 'not_entered' && tournament;
  return html`${entered && html`<h2>${tournament.name}</h2>`}
    <section>
      <p class="pill">${standingName(t, standing)}</p>
      ${hint ? html`<p>${hint}</p>` : html`<p class="time">${capitalized(startLine(t, nextBout!, hall))}</p>`}
      ${nextBout && nextBoutLines(t, nextBout, id, hall)}
      ${entered && category && quietLine(categoryName(t, category))}
    </section>`;
}

/** This tournament's results, newest first, or else the last result anywhere. */
export function resultsSection(t: Translate, card: BoxerCard, hall: HallNow): Html {
  const { tournament, lastBout, state } = card.standing;
  const current = card.appearances.find(
    (one) => state !== 'not_entered' && one.tournament.id === tournament?.id,
  );
  const boxed = current?.bouts.filter(isOver).reverse() ?? [];
  if (!lastBout) return html``;
  const item = (bout: Bout): Html =>
    html`<li>
      <h3 class="${bout.winnerId === card.id && 'won'}">
        ${capitalized(resultText(t, bout, card.id, hall))}
      </h3>
      ${opponentLine(t, opponentOf(bout, card.id))}
    </li>`;
  return html`<h2>${t(boxed.length > 0 ? 'following.boxer.thisTournament' : 'webCard.lastResult')}</h2>
    <section>
      <ul>
        ${(boxed.length > 0 ? boxed : [lastBout]).map(item)}
      </ul>
    </section>`;
}

export function historySection(t: Translate, { appearances, standing }: BoxerCard): Html {
  const shownAbove = standing.state === 'not_entered' ? undefined : standing.tournament?.id;
  const past = appearances.filter(
    ({ tournament }) => tournament.status === 'finished' && tournament.id !== shownAbove,
  );
  if (past.length === 0) return html``;
  const item = ({ tournament, place, bouts }: Appearance): Html =>
    html`<li>
      <h3>${tournament.name}</h3>
      <p class="quiet">
        ${place && html`<b class="won">${placeName(t, place)}</b> ·`}
        ${dotted(t('boxing.bouts', { count: bouts.length }), dateRange(t, tournament.startDate, tournament.endDate))}
      </p>
    </li>`;
  const earlier = past.length - MAX_TOURNAMENTS;
  return html`<h2>${t('following.boxer.history')}</h2>
    <section>
      <ul>
        ${past.slice(0, MAX_TOURNAMENTS).map(item)}
        ${earlier > 0 && html`<li class="quiet">${t('webCard.earlier', { number: earlier })}</li>`}
      </ul>
    </section>`;
}
