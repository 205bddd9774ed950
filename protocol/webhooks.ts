import * as z from 'zod/mini';
import { Id, Time } from './fields';
import { CallRecord } from './records';
import { Direction } from './sessions';

/** Null for a call to a colleague, or an erased one. Only a personal link gives a `reference`. */
const customer = z.nullable(
  z.object({ id: Id, reference: z.nullable(z.string()) }),
);

const CallEnded = z.object({
  sessionId: Id,
  customer,
  partyName: z.string(),
  direction: Direction,
  skillName: z.nullable(z.string()),
  startedAt: Time,
  endedAt: Time,
  answered: z.boolean(),
  /** A lost connection ended it. */
  dropped: z.boolean(),
  /** In the order they joined. */
  agents: z.array(
    z.object({ id: Id, name: z.string(), durationSec: z.number() }),
  ),
  /** The call-back or follow-up that it was placed for. */
  followUpId: z.nullable(Id),
});

const WrapUpSaved = z.extend(CallRecord, { customer });

const CallBackRequested = z.object({
  followUpId: Id,
  customer,
  name: z.string(),
  callAddress: z.nullable(z.string()),
  skillName: z.nullable(z.string()),
  dueAt: Time,
});

/** The `data` of each event that an organisation's event webhook is sent. */
export const webhookData = {
  'call.ended': CallEnded,
  'wrapup.saved': WrapUpSaved,
  'callback.requested': CallBackRequested,
};
export type WebhookType = keyof typeof webhookData;
export type WebhookData<Type extends WebhookType> = z.infer<
  (typeof webhookData)[Type]
>;

export function webhookBody(type: WebhookType): z.ZodMiniType {
  return z.object({
    type: z.literal(type),
    /** When it happened, whenever it is sent. */
    timestamp: z.iso.datetime(),
    organisation: z.string(),
    data: webhookData[type],
  });
}
