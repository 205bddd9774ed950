import { Platform } from 'react-native';
import {
  authorize,
  refresh,
  type AppAuthError,
  type AuthConfiguration,
} from 'react-native-app-auth';
import { getBundleId } from 'react-native-device-info';
import { appRedirects } from '../../../protocol/auth';
import type { Issuer, OAuth } from '../types';
import { signInFailure } from './SignInError';

/** How AppAuth words a closed page; it gives that no code of its own. */
const CANCELLED = Platform.select({
  ios: /org\.openid\.appauth\.general\D+-3\b/,
  default: /User cancelled flow/,
});

function configuration(issuer: Issuer): AuthConfiguration {
  const [release, development] = appRedirects;
  return {
    ...issuer,
    redirectUrl: getBundleId().endsWith('.dev') ? development : release,
    connectionTimeoutSeconds: 10,
    // This also turns off certificate checks.
    dangerouslyAllowInsecureHttpRequests:
      __DEV__ && issuer.issuer.startsWith('http:'),
  };
}

export const oauth: OAuth = {
  async authorize(issuer) {
    try {
      const { accessToken, refreshToken } = await authorize({
        ...configuration(issuer),
        // Tablets are shared, so the last agent's browser session must not count.
        additionalParameters: { prompt: 'login' },
        iosPrefersEphemeralSession: true,
      });
      return { accessToken, refreshToken: refreshToken || null };
    } catch (error) {
      const { code, message } = error as AppAuthError;
      if (CANCELLED.test(message)) {
        return null;
      }
      throw signInFailure(code, error);
    }
  },

  resume: async () => null,

  async refresh(issuer, refreshToken) {
    try {
      const tokens = await refresh(configuration(issuer), { refreshToken });
      return {
        accessToken: tokens.accessToken,
        refreshToken: tokens.refreshToken || null,
      };
    } catch (error) {
      throw signInFailure((error as AppAuthError).code, error);
    }
  },
};
