import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { Refusal } from '../../../protocol/errors';
import { colors } from '../../theme';
import type { PdfViewProps } from './PdfView.types';

export function PdfView({
  uri,
  page,
  onLoad,
  onTurn,
  onError,
}: PdfViewProps): ReactElement {
  const view = useRef<PdfRef>(null);
  // Changing the `page` prop would load the document again.
  const [firstPage] = useState(page);
  const [pages, setPages] = useState(0);
  const inView = useRef(0);
  const wanted = Math.min(page, pages);
  /** Until the view reaches the call's page, what it reports is no swipe. */
  const following = useRef(true);

  useEffect(() => {
    following.current = wanted === 0 || inView.current !== wanted;
    if (wanted > 0 && following.current) {
      view.current?.setPage(wanted);
    }
  }, [wanted]);

  return (
    <Pdf
      ref={view}
      source={{ uri }}
      page={firstPage}
      horizontal
      enablePaging
      trustAllCerts={false}
      onLoadComplete={count => {
        setPages(count);
        onLoad(count);
      }}
      onPageChanged={reached => {
        inView.current = reached;
        if (following.current) {
          following.current = reached !== wanted;
        } else if (reached !== wanted) {
          onTurn(reached);
        }
      }}
      onError={({ message }) =>
        onError(
          new Refusal(
            /password/i.test(message) ? 'file_password' : 'file_corrupt',
          ),
        )
      }
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: colors.raised },
});
