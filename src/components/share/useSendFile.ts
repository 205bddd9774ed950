import { uploadToCall } from '../../api/content';
import { pickUpload } from '../../api/upload';
import { useAction, useToast } from '../../hooks';
import type { Action } from '../../hooks/useAction';
import { useLatest } from '../../hooks/useLatest';
import { errorText } from '../../i18n';

/** A file for this call alone. A failure comes as a toast once the panel is out of view. */
export function useSendFile(sessionId: string, inView: boolean): Action<[]> {
  const toast = useToast();
  const isInView = useLatest(inView);
  return useAction(async () => {
    try {
      const file = await pickUpload();
      if (file) {
        await uploadToCall(sessionId, file);
      }
    } catch (error) {
      if (!isInView.current) {
        toast(errorText(error));
      }
      throw error;
    }
  });
}
