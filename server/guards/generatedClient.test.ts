import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import generate, { astToString } from 'openapi-typescript';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { guide } from '../content/testing/files';
import { scratchFolder, startServer } from '../testing/setup';
import { carryCall } from './testing/clientProgram';

function typeErrorsWith(types: string) {
  const file = join(scratchFolder(), 'api.ts');
  writeFileSync(file, `${types}\ndeclare global { type Paths = paths }`);
  const program = ts.createProgram(
    [file, join(__dirname, 'testing/clientProgram.ts')],
    {
      strict: true,
      skipLibCheck: true,
      types: [],
      target: ts.ScriptTarget.ES2022,
      module: ts.ModuleKind.Preserve,
    },
  );
  return ts
    .getPreEmitDiagnostics(program)
    .map(({ messageText }) =>
      ts.flattenDiagnosticMessageText(messageText, '\n'),
    );
}

test('a client generated from the OpenAPI file carries a call, from its request to its wrap-up', async () => {
  const server = await startServer();
  const agent = await server.addAgent('Ada');
  await agent.connect();
  // Online for the transfer, and ranked below Ada for the call.
  await server.availableAgent('Ben', { skills: { Billing: 1 } });

  const types = astToString(
    await generate(await server.client().must('GET', '/openapi.json'), {
      defaultNonNullable: false,
      transform: ({ format }) =>
        format === 'binary'
          ? ts.factory.createTypeReferenceNode('Blob')
          : undefined,
    }),
  );
  expect(types).toContain('post: operations["acceptOffer"]');
  expect(types).toContain('type: "call.ended"');
  expect(typeErrorsWith(types)).toEqual([]);

  expect(
    await carryCall({
      baseUrl: server.url,
      agentToken: agent.token!,
      pdf: new Blob([guide]),
      async ring({ id, token }) {
        await server.client(id, token).connect();
        await server.settle();
        return agent.state.offer!.id;
      },
    }),
  ).toEqual({ notes: ['Paid'], shared: ['Invoice'] });
});
