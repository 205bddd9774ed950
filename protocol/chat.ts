import * as z from 'zod/mini';
import { chatLimits } from './contentLimits';
import { freeText, Id } from './fields';

export const ChatText = freeText(chatLimits.textLength, 'chat_too_long').check(
  z.trim(),
  z.minLength(1, 'chat_blank'),
);

/** The sender chooses `id`, so a message sent again after a lost reply is stored once. */
export const NewChatMessage = z.object({
  sessionId: Id,
  id: z.string().check(z.regex(/^[\w-]{8,64}$/)),
  text: ChatText,
  /** True is for those aside alone, and false for everyone. Left out, it stays where its sender is. */
  aside: z.optional(z.boolean()),
});
export type NewChatMessage = z.infer<typeof NewChatMessage>;

export type ChatMessage = NewChatMessage & {
  aside: boolean;
  /** The participant's id. */
  senderId: string;
  senderName: string;
  sentAt: number;
  /** The organisation's revision, which is the order that everyone sees. */
  rev: number;
};

export type ChatEvents = { chat: ChatMessage };

export type ChatCommands = {
  chat: { input: NewChatMessage; output: ChatMessage };
  'chat.sync': { input: { sessionId: string }; output: ChatMessage[] };
};
