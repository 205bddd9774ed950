import type { Notifications } from './types';

let offer: Notification | undefined;

async function nothing(): Promise<void> {}

// A hidden tab keeps its socket and its capture, so only offers need a notice.
export const notifications: Notifications = {
  async showOffer({ title, body }) {
    if (globalThis.Notification?.permission === 'granted') {
      offer = new Notification(title, {
        body,
        tag: 'offer',
        requireInteraction: true,
      });
      // Buttons need a service worker; a click brings up the sheet, which has both.
      offer.onclick = () => focus();
    }
  },
  hideOffer: async () => offer?.close(),
  onOfferAnswer: () => nothing,
  showAway: nothing,
  hideAway: nothing,
  showCall: nothing,
  hideCall: nothing,
};
