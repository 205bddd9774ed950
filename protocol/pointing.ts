import * as z from 'zod/mini';
import { Id } from './fields';
import { InSession } from './share';

const Fraction = z.number().check(z.gte(0), z.lte(1));

/** `ownerId` is the participant whose camera it is. */
export const CameraInSession = z.extend(InSession, { ownerId: Id });

/** From the top left of the whole picture, upright and not mirrored. */
export const NewPoint = z.extend(CameraInSession, { x: Fraction, y: Fraction });
export type Spot = Omit<z.infer<typeof NewPoint>, 'sessionId'>;

/** A point as a stage draws it. `own` when it is on this person's camera. */
export type Point = Spot & { byName: string; own: boolean };

export const PhotoAnswer = z.extend(InSession, {
  state: z.enum(['agreed', 'taken', 'declined', 'failed']),
});

export type PhotoEvent = z.infer<typeof CameraInSession> & {
  state: 'asked' | z.infer<typeof PhotoAnswer>['state'];
  /** Who asked, or who answered. */
  byName: string;
};

export type PointingEvents = {
  point: z.infer<typeof NewPoint> & { byName: string };
  photo: PhotoEvent;
};

export type PointingCommands = {
  /** Agents. */
  point: { input: z.infer<typeof NewPoint>; output: void };
  /** Agents. The owner's own device takes and uploads the photo, so nothing is taken unasked. */
  'photo.ask': { input: z.infer<typeof CameraInSession>; output: void };
  'photo.answer': { input: z.infer<typeof PhotoAnswer>; output: void };
};
