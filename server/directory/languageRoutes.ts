import { Languages } from '../../protocol/languages';
import type { Api } from '../base/http/api';
import type { Context } from '../context';

const names = new Intl.DisplayNames('en', { type: 'language' });

export function languageRoutes(api: Api, { config }: Context): void {
  const items = ['en', ...Object.keys(config.translations)].map(tag => ({
    tag,
    name: names.of(tag) ?? tag,
  }));

  api.get(
    '/languages',
    {
      config: { access: 'agent' },
      schema: {
        operationId: 'listLanguages',
        summary: "The languages of the customer's page and messages",
        response: { 200: Languages },
      },
    },
    () => ({ items }),
  );
}
