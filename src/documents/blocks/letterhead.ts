import { formatIssueDate } from '../../utils/flightTimes';
import { translateLabel } from '../../utils/translateLabel';
import type { Branding } from '../branding';
import { html, joinHtml, type Html } from '../html';
import type { DocumentSource } from '../types';
import { renderParagraph } from './layout';

// Past either length, the agency's details are set smaller.
const MAX_SHORT_NAME_LENGTH = 60;
const MAX_SHORT_DETAILS_LENGTH = 240;

function renderImage(
  branding: Branding,
  name: keyof Branding['images'],
): Html | null {
  const className = name === 'logo' ? 'logo' : 'banner';
  return branding.images[name]
    ? html`<img class="${className}" data-image="${name}" alt="" />`
    : null;
}

function renderDetail(label: string, value: string | null): Html | null {
  return value ? html`<p class="muted">${label} ${value}</p>` : null;
}

export function renderHeader(
  { ticket, settings, branding }: DocumentSource,
  title: string,
  gstNumber: string | null = null,
): Html {
  const headerText = settings.texts.header_text;
  const details = [...branding.addressParts, ...branding.contactParts].join('');
  const isLong =
    branding.name.length > MAX_SHORT_NAME_LENGTH ||
    details.length > MAX_SHORT_DETAILS_LENGTH;
  return html`<header class="block">
    ${renderImage(branding, 'headerBanner')}
    <div class="letterhead ${isLong && 'long'}">
      ${renderImage(branding, 'logo')}
      <div class="agency">
        <p class="agency-name">${branding.name}</p>
        <p class="muted">${joinHtml(branding.addressParts, ', ')}</p>
        <p class="muted">${joinHtml(branding.contactParts, ' · ')}</p>
      </div>
      <div class="document-title">
        <h1>${title}</h1>
        ${renderDetail(translateLabel('documents.labels.issued'), formatIssueDate(ticket.issue_date))}
        ${renderDetail(translateLabel('documents.labels.iataCode'), branding.iataCode)}
        ${renderDetail(translateLabel('documents.labels.gstNumber'), gstNumber)}
      </div>
    </div>
    ${headerText && html`<p class="header-text">${headerText}</p>`}
  </header>`;
}

export function renderFooter(
  { ticket, settings, branding }: DocumentSource,
  notice: string = translateLabel('documents.notice'),
): Html {
  const { terms_text: terms, footer_text: footerText } = settings.texts;
  const termsLabel = html`<b>${translateLabel('documents.labels.terms')}</b>`;
  const paragraphs = [
    terms && html`${termsLabel} ${renderParagraph(terms)}`,
    html`<span class="muted">${notice}</span>`,
    footerText,
    branding.supportNote && html`<b>${branding.supportNote}</b>`,
  ];
  return html`<footer class="block">
    <div class="footer-row">
      <div>${paragraphs.map(text => text && html`<p>${text}</p>`)}</div>
      <span class="muted nowrap">${ticket.pnr}</span>
    </div>
    ${renderImage(branding, 'footerBanner')}
  </footer>`;
}

export function formatTicketTitle(hasAmounts: boolean): string {
  return translateLabel(
    hasAmounts
      ? 'documents.titles.ticket'
      : 'documents.titles.ticketWithoutAmounts',
  );
}
