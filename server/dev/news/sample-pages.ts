import { eq } from 'drizzle-orm';
import { Router, type RequestHandler } from 'express';

import type { Database } from '../../src/database/client.js';
import type { NewsPage } from '../../src/news/schemas.js';
import { newsItems, type NewsItemRow } from '../../src/news/tables.js';

const PAGE_PATH = '/sample-pages';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderPage({ title, publisher }: NewsItemRow): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>${escapeHtml(title)}</title>
  <style>
    html { background: Canvas; }
    body { font: 17px/1.6 system-ui, sans-serif; margin: 0 auto; max-width: 36em; padding: 24px; }
    h1 { font-size: 26px; line-height: 1.25; }
  </style>
  <small>Sample page · ${escapeHtml(publisher)}</small>
  <h1>${escapeHtml(title)}</h1>
  <p>The company and this story are invented. The development server generates them so that the
  news feed works without a provider account.</p>
  <p>With live data, this link opens the publisher's article or the Reddit thread.</p>
</html>`;
}

/** Uses the host that the client called, which differs between a browser and a phone on the LAN. */
const rewriteSampleLinks: RequestHandler = (request, response, next) => {
  const localPrefix = `${request.protocol}://${request.host}${PAGE_PATH}/`;
  const sendJson = response.json.bind(response);
  response.json = (body: Partial<NewsPage>) =>
    sendJson({
      ...body,
      items: body.items?.map((item) => ({
        ...item,
        url: item.url.replace('https://', () => localPrefix),
      })),
    });
  next();
};

/** Serves a page for each sample item. Mount it before the API, whose /news links it rewrites. */
export function createSamplePagesRouter(database: Database): Router {
  return Router()
    .get('/news', rewriteSampleLinks)
    .get(`${PAGE_PATH}/:host/:name`, async ({ params }, response) => {
      const url = `https://${encodeURIComponent(params.host)}/${encodeURIComponent(params.name)}`;
      const [item] = await database.select().from(newsItems).where(eq(newsItems.url, url));
      if (item === undefined) {
        response.sendStatus(404);
        return;
      }
      response.send(renderPage(item));
    });
}
