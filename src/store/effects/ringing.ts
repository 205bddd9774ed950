import { t } from 'i18next';
import { notifications } from '../../platform/notifications';
import { ringer } from '../../platform/ringer';
import { describeOffer } from '../../utils/describeOffer';
import { factLine } from '../../utils/factLine';
import { acceptOffer, declineOffer } from '../calls';
import { offerDismissed } from '../desk';
import { selectOffer, selectRingtone } from '../selectors';
import { toastShown } from '../toast';
import { after, type Scope } from './Scope';

export function ringForOffers(scope: Scope): void {
  const { dispatch, connection } = scope;

  scope.watch(selectOffer, offer => {
    if (!offer) {
      return;
    }
    ringer.ring(selectRingtone(scope.state));
    // The server's word that it is over may never come.
    const cancelExpiry = after(offer.expiresAt - connection.now(), () => {
      dispatch(offerDismissed(offer.id));
      dispatch(
        toastShown(t('offer.missed', { ns: 'call', name: offer.customerName })),
      );
    });
    return () => {
      cancelExpiry();
      ringer.stop();
    };
  });

  scope.watch(
    state => (state.device.foreground ? null : selectOffer(state)),
    offer => {
      if (!offer) {
        return;
      }
      void notifications.showOffer({
        offerId: offer.id,
        title: offer.customerName,
        body: factLine([describeOffer(offer), offer.skillName]),
        category: t('offer.category', { ns: 'call' }),
        acceptLabel: t('offer.accept', { ns: 'call' }),
        declineLabel: t('offer.decline', { ns: 'call' }),
        expiresInMs: offer.expiresAt - connection.now(),
      });
      return notifications.hideOffer;
    },
  );

  scope.onClose(
    notifications.onOfferAnswer(({ offerId, answer }) => {
      // If it fails, the sheet is still there to try again from.
      dispatch(
        (answer === 'accept' ? acceptOffer : declineOffer)(offerId),
      ).catch(() => {});
    }),
  );
}
