import type { Passenger } from '../../services/api/types';
import { html, type Html, type HtmlContent } from '../html';

const MAX_SHORT_NAME_LENGTH = 32;

export type Fact = [label: string, value: HtmlContent];

/** Renders the `facts` that have a value as a description list; null when none has. */
export function renderFacts(facts: Fact[], className = 'facts'): Html | null {
  const items = facts
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<div class="block">
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    );
  return items.length === 0
    ? null
    : html`<dl class="${className}">${items}</dl>`;
}

/** Renders a section that stays on one page; null without `content`. */
export function renderSection(
  title: string,
  content: Html | null,
): Html | null {
  return (
    content &&
    html`<section class="block">
      <h2>${title}</h2>
      ${content}
    </section>`
  );
}

/**
 * Renders a section in which a page can break between `items` only. The title is in the first
 * item's block, because WebKit ignores `break-after: avoid`.
 */
export function renderListSection(title: string, items: Html[]): Html | null {
  const [firstItem, ...laterItems] = items;
  if (!firstItem) {
    return null;
  }
  return html`<section>
    <div class="item block">
      <h2>${title}</h2>
      ${firstItem}
    </div>
    ${laterItems.map(item => html`<div class="item block">${item}</div>`)}
  </section>`;
}

/** Renders the name as ticketed. A long one is set smaller and can wrap after its slash. */
export function renderPassengerName({ name }: Passenger): HtmlContent {
  if (name.length <= MAX_SHORT_NAME_LENGTH) {
    return name;
  }
  const givenNameIndex = name.indexOf('/') + 1;
  const parts = [
    name.slice(0, givenNameIndex),
    html`<wbr />`,
    name.slice(givenNameIndex),
  ];
  return html`<span class="long">${parts}</span>`;
}

export function renderParagraph(text: string | null): Html | null {
  return text ? html`<span class="paragraph">${text}</span>` : null;
}
