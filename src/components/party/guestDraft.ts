export type Guest = { name: string; callAddress: string; language?: string };

/** What has been typed. The panel holds it, so that it outlasts the form. */
export type GuestDraft = {
  guest: Guest;
  onGuestChange: (guest: Guest) => void;
};

export const NO_GUEST: Guest = { name: '', callAddress: '' };
