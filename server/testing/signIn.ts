import { createHash } from 'node:crypto';
import { randomToken } from '../base/secrets';

/** One trip through sign-in, as a browser without scripts makes it. */
export class SignInAttempt {
  verifier = randomToken() + randomToken();
  cookies = new Map<string, string>();
  redirectUri = 'videodesk://signed-in';
  /** Where the browser is. */
  location = '';
  url: string;
  headers: Record<string, string>;

  constructor(url: string, headers: Record<string, string> = {}) {
    this.url = url;
    this.headers = headers;
  }

  /** Follows redirects until a page, or until the app would take over. */
  async visit(
    address: string,
    form?: Record<string, string>,
  ): Promise<Response> {
    this.location = address;
    const response = await fetch(address, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      redirect: 'manual',
      headers: {
        ...this.headers,
        accept: 'text/html',
        cookie: [...this.cookies.values()].join('; '),
      },
    });
    for (const line of response.headers.getSetCookie()) {
      this.cookies.set(line.split('=')[0], line.split(';')[0]);
    }
    const next = response.headers.get('location');
    if (!next) {
      return response;
    }
    this.location = new URL(next, address).href;
    return this.location.startsWith(this.redirectUri)
      ? response
      : this.visit(this.location);
  }

  open(parameters: Record<string, string> = {}) {
    const query = new URLSearchParams({
      client_id: 'video-desk',
      response_type: 'code',
      scope: 'openid',
      redirect_uri: this.redirectUri,
      code_challenge_method: 'S256',
      code_challenge: createHash('sha256')
        .update(this.verifier)
        .digest('base64url'),
      ...parameters,
    });
    return this.visit(`${this.url}/oidc/auth?${query}`);
  }

  submit(email: string, password: string) {
    return this.visit(this.location, { email, password });
  }

  redeem() {
    return requestTokens(this.url, {
      grant_type: 'authorization_code',
      code: new URL(this.location).searchParams.get('code')!,
      code_verifier: this.verifier,
      redirect_uri: this.redirectUri,
    });
  }
}

async function requestTokens(
  url: string,
  form: Record<string, string>,
): Promise<any> {
  const response = await fetch(`${url}/oidc/token`, {
    method: 'POST',
    body: new URLSearchParams({ client_id: 'video-desk', ...form }),
  });
  return response.json();
}

export function refresh(url: string, refreshToken: string) {
  return requestTokens(url, {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
}

/** The token endpoint's reply after a whole sign-in with a password. */
export async function signIn(url: string, email: string, password: string) {
  const attempt = new SignInAttempt(url);
  await attempt.open();
  await attempt.submit(email, password);
  return attempt.redeem();
}
