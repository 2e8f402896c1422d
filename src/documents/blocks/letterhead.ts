import { i18n } from '../../i18n';
import { formatIssueDate } from '../../utils/flightTimes';
import type { Branding } from '../branding';
import { html, joinHtml, type Html } from '../html';
import type { DocumentSource } from '../types';

// A longer name would take three lines at the heading's size.
const MAX_HEADING_NAME_LENGTH = 60;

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
  const isLongName = branding.name.length > MAX_HEADING_NAME_LENGTH;
  return html`<header class="block">
    ${renderImage(branding, 'headerBanner')}
    <div class="letterhead">
      ${renderImage(branding, 'logo')}
      <div class="agency">
        <p class="agency-name ${isLongName && 'long'}">${branding.name}</p>
        <p class="muted">${joinHtml(branding.addressParts, ', ')}</p>
        <p class="muted">${joinHtml(branding.contactParts, ' · ')}</p>
      </div>
      <div class="document-title">
        <h1>${title}</h1>
        ${renderDetail(i18n.t('documents.labels.issued'), formatIssueDate(ticket.issue_date))}
        ${renderDetail(i18n.t('documents.labels.iataCode'), branding.iataCode)}
        ${renderDetail(i18n.t('documents.labels.gstNumber'), gstNumber)}
      </div>
    </div>
    ${headerText && html`<p class="header-text">${headerText}</p>`}
  </header>`;
}

export function renderFooter(
  { ticket, settings, branding }: DocumentSource,
  notice: string = i18n.t('documents.notice'),
): Html {
  const footerText = settings.texts.footer_text;
  return html`<footer class="block">
    <p class="muted">${notice}</p>
    ${footerText && html`<p>${footerText}</p>`}
    <p class="support">
      <b>${branding.supportNote}</b>
      <span class="muted nowrap">${ticket.pnr}</span>
    </p>
    ${renderImage(branding, 'footerBanner')}
  </footer>`;
}

export function formatTicketTitle(hasAmounts: boolean): string {
  return i18n.t(
    hasAmounts
      ? 'documents.titles.ticket'
      : 'documents.titles.ticketWithoutAmounts',
  );
}
