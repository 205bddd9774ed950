/** What a browser is shown in place of a page. */
export const problem = {
  missing: 'There is no page at this address',
  checkAddress:
    'Check that you copied all of the link, or ask whoever gave it to you for a new one.',
  failed: "This page can't be shown",
  tryLater: 'Wait a moment, then reload it.',
};
