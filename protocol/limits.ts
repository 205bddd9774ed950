const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** Sizes that both the forms and the server enforce. */
export const limits = {
  nameLength: 100,
  notesLength: 4000,
  transferNoteLength: 280,
  /** What an organisation tells its agents about one customer. */
  details: 20,
  detailLength: 500,
  participants: 6,
  priority: 9,
  /** Waiting calls from one network address that are not put behind everyone else's. */
  placesPerAddress: 20,
  missesBeforeAway: 2,
  periodsPerDay: 6,
  holidays: 100,
  pageSize: 50,
  maxPageSize: 200,
} as const;

/** Fixed periods, in milliseconds. Offer and wrap-up time are set per organisation. */
export const periods = {
  offerAcknowledgement: 3 * SECOND,
  declinedPause: 5 * SECOND,
  firstConnection: 10 * SECOND,
  queueExpiry: 15 * MINUTE,
  queuePlaceGrace: 3 * MINUTE,
  seatGrace: 30 * SECOND,
  agentGrace: 60 * SECOND,
  transfer: 30 * SECOND,
  holdReminder: 2 * MINUTE,
  colleagueInvitation: 30 * SECOND,
  linkInvitation: 10 * MINUTE,
  personalLink: 7 * DAY,
  longestLink: 366 * DAY,
  /** How long after its time an appointment's link still works. */
  lateForAppointment: 2 * HOUR,
  /** How long a call waits for the agent whom its link names, while they finish another. */
  namedAgent: 3 * MINUTE,
  dialling: 45 * SECOND,
  /** For which a call that rang out can be returned. */
  returnCall: DAY,
  /** Until a follow-up that names no time is due. */
  followUp: DAY,
  /** How long after its time an appointment still passes a closed desk. */
  appointmentPassesHours: HOUR,
  takeaway: 30 * MINUTE,
  requestTimeout: 10 * SECOND,
} as const;
