import { useEffect, useRef } from 'preact/hooks';
import { site } from '../embedded/site';
import { t } from '../strings';
import { chime } from './chime';

/** Opening an audio output blocks the page, which would hold up the first frame. */
const CHIME_DELAY_MS = 300;
const REMINDER_MS = 3000;
/** The agent hears them too. */
const MOST_REMINDERS = 4;

/** Puts a line in place of the tab's title, and returns the way to take it off. */
function showInTitle(text: string): () => void {
  const { title } = document;
  document.title = text;
  site?.tell({ type: 'alert', text });
  return () => {
    document.title = title;
    site?.tell({ type: 'alert', text: null });
  };
}

/** Calls back someone who is in another tab, until they come. Returns the way to give up. */
function callBack(): () => void {
  const restoreTitle = showInTitle(t('answeredTitle'));
  const reminders = Array.from({ length: MOST_REMINDERS }, (_, index) =>
    setTimeout(chime, (index + 1) * REMINDER_MS),
  );
  const calling = new AbortController();
  const stop = (): void => calling.abort();
  calling.signal.onabort = () => {
    reminders.forEach(clearTimeout);
    restoreTitle();
  };
  document.addEventListener('visibilitychange', stop, {
    signal: calling.signal,
  });
  return stop;
}

/** Chimes when an agent comes to someone who was without one. */
export function useAnswerAlert(attended: boolean): void {
  const was = useRef(attended);
  useEffect(() => {
    const answered = attended && !was.current;
    was.current = attended;
    if (answered) {
      setTimeout(chime, CHIME_DELAY_MS);
    }
    return answered && document.hidden ? callBack() : undefined;
  }, [attended]);
}
