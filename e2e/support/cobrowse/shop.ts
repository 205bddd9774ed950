import { text } from 'node:stream/consumers';
import { startSite } from '../../../server/cobrowse/testing/site';

const WORDS =
  'refund parcel invoice warranty courier receipt exchange voucher address payment order return label'.split(
    ' ',
  );

const paragraphs = (count: number, from = 0) =>
  Array.from({ length: count }, (_, index) => {
    const at = from + index;
    const words = Array.from(
      { length: 34 },
      (__, word) => WORDS[(at * 7 + word * word) % WORDS.length],
    );
    return `<p>Clause ${at}. ${words.join(' ')} landmark${at} ${words
      .slice(20)
      .join(' ')}.</p>`;
  }).join('');

const STYLE = `
  html { scroll-behavior: smooth }
  body { margin: 0; font: 16px/1.5 sans-serif; color: #1c1917 }
  header { position: sticky; top: 0; padding: 12px 16px; background: #7c2d12; color: #fff }
  main { padding: 0 16px }
  img { display: block; max-width: 100% }
  nav a { display: inline-block; padding: 4px 10px 4px 0 }
  #terms { height: 240px; overflow: auto; border: 1px solid }
  #terms > div, .wide { width: 900px }`;

const ROUTER = `
  const draw = () => {
    document.querySelector('h1').textContent = 'Route ' + location.pathname + location.hash;
  };
  document.querySelector('nav').onclick = event => {
    if (!event.target.hash) {
      event.preventDefault();
      history.pushState(null, '', event.target.href);
      draw();
    }
  };
  onpopstate = onhashchange = draw;
  localStorage.setItem('visited', 'yes');
  draw();`;

/** 20,000 nodes, of which 1,000 change each second until `calm()`. */
const BUSY = `
  rows.innerHTML = '<div>row</div>'.repeat(10000);
  let tick = 0;
  const timer = setInterval(() => {
    count.textContent = 'Tick ' + ++tick;
    for (let at = 0; at < 100; at++) {
      rows.children[(tick * 100 + at) % 10000].textContent = 'row ' + tick;
    }
  }, 100);
  window.calm = () => clearInterval(timer);`;

const PICTURE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="350" height="420"><rect width="350" height="420" fill="#fed7aa"/></svg>';

/** A second host, for pictures and to be another site. Each picture takes a moment. */
export function startPartner() {
  return startSite((request, response) => {
    if (request.url!.endsWith('.svg')) {
      response.setHeader('content-type', 'image/svg+xml');
      setTimeout(() => response.end(PICTURE), 150);
    } else {
      response.setHeader('content-type', 'text/html');
      response.setHeader('x-frame-options', 'DENY');
      response.end('<!doctype html><h1>Partner</h1>');
    }
  });
}

/**
 * A site that refuses framing. Given `desk`, it is instead an organisation's own site, which
 * includes the recorder and allows that frame.
 */
export function startShop(partner: string, desk?: string) {
  const page = (title: string, body: string, head = '') =>
    `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${title}</title>${head}
    ${desk ? `<script src="${desk}/cobrowse/bridge.js"></script>` : ''}
    <link rel="stylesheet" href="/style.css"></head>
    <body><header>Harbour Outfitters</header><main><h1>${title}</h1>${body}</main></body></html>`;

  const pages = (
    own: string,
    url: URL,
    posted: string,
  ): Record<string, string> => ({
    '/help': page(
      'Help',
      `<nav><a href="/terms">Terms</a><a href="/old">Moved</a><a href="${own}/gallery" target="_blank">Gallery</a>
      <a href="#end">To the end</a><a href="/app">App</a><a href="/account">Account</a><a href="${partner}/">Partner</a>
      <a href="/out">Outlet</a><a href="http://127.0.0.1:9/">Insecure</a><a href="/guide.pdf">Guide</a></nav>
      <form action="/search"><input name="q" aria-label="Search"></form>
      <form action="/order" method="post"><input name="item" value="boots" hidden><button>Order</button></form>
      <button id="scripted">Scripted</button><script src="/scripted.js"></script>
      ${paragraphs(60)}<h2 id="end">The end</h2>${paragraphs(6, 60)}`,
    ),
    '/terms': page(
      'Terms',
      `<div id="terms"><div>${paragraphs(
        40,
      )}</div></div><div class="wide">${paragraphs(20, 40)}</div>`,
    ),
    '/gallery': page(
      'Gallery',
      Array.from(
        { length: 30 },
        (_, at) =>
          `<img loading="lazy" alt="" src="${partner}/${at}.svg">${paragraphs(
            2,
            at * 2,
          )}`,
      ).join(''),
    ),
    '/search': page(`Results for ${url.searchParams.get('q')}`, ''),
    '/order': page(`Ordered ${posted}`, ''),
    '/app': page(
      '',
      '<nav><a href="/app/orders">Orders</a><a href="#/basket">Basket</a></nav><script src="/router.js"></script>',
    ),
    '/account': page(
      'Account',
      `<form action="/search"><input type="password" name="q" aria-label="Password"></form>
      <a href="/account?statement=42">Statement</a> <a href="/terms">Terms</a>`,
      desk ? '<meta name="video-desk" content="private">' : '',
    ),
    '/busy': page(
      'Busy',
      '<p id="count"></p><div id="rows"></div><script src="/busy.js"></script>',
    ),
    '/bare': '<!doctype html><h1>No bridge here</h1>',
  });

  return startSite(async (request, response) => {
    const own = `https://${request.headers.host}`;
    const url = new URL(request.url!, own);
    const path = url.pathname.replace(/^\/app\/.*/, '/app');
    const location = {
      '/old': `${own}/terms?moved`,
      '/out': `${partner}/outlet`,
    }[path];
    if (location) {
      response.writeHead(302, { location }).end();
      return;
    }
    const html = pages(own, url, await text(request))[path];
    const [type, body] = {
      '/style.css': ['text/css', STYLE],
      '/busy.js': ['text/javascript', BUSY],
      '/router.js': ['text/javascript', ROUTER],
      '/scripted.js': [
        'text/javascript',
        `scripted.onclick = () => { if (confirm('Search?')) location.href = '${own}/search?q=script' }`,
      ],
      '/guide.pdf': ['application/pdf', '%PDF-1.4'],
    }[path] ?? ['text/html', html];
    response
      .writeHead(body ? 200 : 404, {
        'content-type': type,
        'content-security-policy': `default-src 'self' ${
          desk ?? ''
        }; img-src ${partner}; frame-ancestors ${desk ?? "'none'"}`,
      })
      .end(body);
  });
}
