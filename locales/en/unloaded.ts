/** What the customer's page says when its language did not arrive. */
export const unloaded = "This page didn't load. Try again.";
