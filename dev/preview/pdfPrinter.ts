import type { Browser } from '@playwright/test';
import { text } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';

import { PDF_PATH } from './contract';

/** Prints `html` on A4 pages, without scripts or network access. */
export async function printPdf(
  browser: Browser,
  html: string,
): Promise<Buffer> {
  const page = await browser.newPage({
    javaScriptEnabled: false,
    offline: true,
  });
  try {
    await page.setContent(html);
    return await page.pdf({
      format: 'A4',
      preferCSSPageSize: true,
      printBackground: true,
    });
  } finally {
    await page.close();
  }
}

/** Answers a POST of HTML to PDF_PATH with its PDF. */
export function createPdfPrinterPlugin(browser: Browser): Plugin {
  function addRoute({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use(PDF_PATH, (request, response, next) => {
      text(request)
        .then(html => printPdf(browser, html))
        .then(pdf =>
          response.setHeader('Content-Type', 'application/pdf').end(pdf),
        )
        .catch(next);
    });
  }
  return {
    name: 'pdf-printer',
    configureServer: addRoute,
    configurePreviewServer: addRoute,
  };
}
